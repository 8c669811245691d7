import type { ScaleReading } from '@aboio/domain/devices';

export type ScriptStep = { eid: string } | ScaleReading;

interface ScriptedAnimal {
  eid: string;
  weightKg: number;
}

/** What a reader and a scale report while `animals` cross the chute, in five alternating orders. */
export function createChuteScript(animals: readonly ScriptedAnimal[]): ScriptStep[] {
  return animals.flatMap(({ eid, weightKg }, index) => {
    const read = { eid };
    const nextRead = { eid: animals[index + 1]?.eid ?? eid };
    const partial = { kg: Math.round(weightKg * 0.6), stable: false };
    const swinging = { kg: weightKg + 14, stable: false };
    const settled = { kg: weightKg, stable: true };
    const empty = { kg: 0, stable: true };
    const orders = [
      [read, read, partial, swinging, settled, settled, partial, empty, read],
      [partial, swinging, settled, read, read, settled, partial, empty],
      [partial, read, swinging, read, settled, nextRead, settled, read, partial, empty],
      // This animal's EID was read while the previous one stood on the scale.
      [partial, swinging, settled, swinging, settled, empty],
      [read, empty, partial, settled, read, partial, empty, read],
    ];
    return orders[index % orders.length] ?? [];
  });
}
