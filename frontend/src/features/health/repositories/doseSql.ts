// Each FROM clause gives one row per dose: `treatments`, its entry `doses`, and in `animals` the
// survivor that received it. CROSS JOIN fixes the join order.

export const DOSE_TABLES = ['treatments', 'treatmentAnimals', 'healthProducts', 'animals'];

export const FROM_DOSES_BY_TREATMENT = `
  FROM treatments
  CROSS JOIN treatmentAnimals AS doses ON doses.treatmentId = treatments.id
  CROSS JOIN animals AS member ON member.id = doses.animalId
  CROSS JOIN animals ON animals.id = member.survivorId AND animals.status <> 'deleted'
  LEFT JOIN healthProducts AS products ON products.id = treatments.productId`;

export const FROM_DOSES_BY_ANIMAL = `
  FROM animals
  CROSS JOIN animals AS member ON member.survivorId = animals.id
  CROSS JOIN treatmentAnimals AS doses ON doses.animalId = member.id
  CROSS JOIN treatments ON treatments.id = doses.treatmentId
  LEFT JOIN healthProducts AS products ON products.id = treatments.productId`;

/** True when the row of `animals` has an `otherDose` of an `otherTreatment` that meets `condition`. */
export function buildHasDoseSql(condition: string): string {
  return `EXISTS (
    SELECT 1
    FROM animals AS otherMember
    CROSS JOIN treatmentAnimals AS otherDose ON otherDose.animalId = otherMember.id
    CROSS JOIN treatments AS otherTreatment ON otherTreatment.id = otherDose.treatmentId
    WHERE otherMember.survivorId = animals.id AND ${condition}
  )`;
}
