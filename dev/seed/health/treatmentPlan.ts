import { addCalendarDays, type CalendarDate } from '@aboio/domain/calendar';
import {
  healthProductTable,
  MAX_ANIMALS_PER_TREATMENT,
  treatmentTable,
} from '@aboio/domain/health';
import type { FieldsInput } from '@aboio/domain/tables';
import { chunk } from 'es-toolkit';

import { buildCreate, type Change } from '@/database/changes';

interface DosePlan {
  /** Counts back from today. */
  day: number;
  dose: number;
  animalIds: string[];
  nextDoseAfterDays?: number;
  notes?: string;
}

type ProductFields = FieldsInput<typeof healthProductTable>;

interface ProductPlan
  extends Pick<ProductFields, 'name' | 'kind'>, Partial<Omit<ProductFields, 'name' | 'kind'>> {
  doses: DosePlan[];
}

export function buildProductHistories(today: CalendarDate, plans: ProductPlan[]): Change[] {
  return plans.flatMap(({ name, kind, doses, ...overrides }) => {
    const labelFields = {
      doseUnit: 'ml',
      meatWithdrawalDays: 0,
      milkWithdrawalDays: 0,
      ...overrides,
    } as const;
    const product = buildCreate(healthProductTable, { name, kind, ...labelFields });
    const treatments = doses.flatMap(({ day, nextDoseAfterDays, ...fields }) =>
      chunk(fields.animalIds, MAX_ANIMALS_PER_TREATMENT).map((animalIds) =>
        buildCreate(treatmentTable, {
          ...fields,
          ...labelFields,
          animalIds,
          productId: product.rowId,
          date: addCalendarDays(today, -day),
          nextDoseDate: nextDoseAfterDays ? addCalendarDays(today, nextDoseAfterDays - day) : null,
        }),
      ),
    );
    return [product, ...treatments];
  });
}
