import { RuleError } from '@aboio/domain/errors';
import { type Animal, isCategoryOfSex } from '@aboio/domain/herd';

import type { FarmScope } from '@/database/context';
import { assertNotFutureDate } from '@/database/farms';

type Traits = Pick<Animal, 'sex' | 'category'> & Partial<Pick<Animal, 'birthDate'>>;

/** Checks the rules that span fields or need the clock, which the table's schema cannot hold. */
export async function assertValidTraits(scope: FarmScope, traits: Traits): Promise<void> {
  if (!isCategoryOfSex(traits.category, traits.sex)) {
    throw new RuleError('category_sex_mismatch', { field: 'category' });
  }
  if (traits.birthDate) {
    await assertNotFutureDate(scope, traits.birthDate, 'birthDate');
  }
}
