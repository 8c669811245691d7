import { type CalendarDate, countCompletedMonths } from '../calendar/index.ts';
import {
  convertCategoryToSex,
  findSexOfCategory,
  suggestCategory,
  type Category,
  type Sex,
} from '../herd/index.ts';
import type { CategoryTerm } from './keywordCells.ts';
import type { ParsedRow } from './parseSheet.ts';
import { RowError } from './RowError.ts';

interface Classification {
  sex: Sex;
  category: Category;
}

function classifyTerm(term: CategoryTerm): Classification {
  if (term === 'bezerra') {
    return { sex: 'F', category: 'bezerro' };
  }
  return { sex: findSexOfCategory(term) ?? 'M', category: term };
}

function classifyByTerm(term: CategoryTerm, rowSex?: Sex, storedSex?: Sex): Classification {
  const { sex, category } = classifyTerm(term);
  // "Bezerro" is also said of a calf of either sex.
  if (term === 'bezerro') {
    return { sex: rowSex ?? storedSex ?? sex, category };
  }
  if (rowSex && rowSex !== sex) {
    throw new RowError('category_sex_mismatch', { value: term });
  }
  return { sex, category };
}

/** The user chose `term` for many rows, so it becomes its equivalent for each row's sex. */
function classifyBySex(term: CategoryTerm, knownSex: Sex | undefined): Classification {
  const { sex: termSex, category } = classifyTerm(term);
  const sex = knownSex ?? termSex;
  return { sex, category: convertCategoryToSex(category, sex) };
}

/** The category comes from the row, the stored animal, the default or the age, in that order. */
export function classifyAnimal(
  row: ParsedRow,
  stored: Classification | undefined,
  defaultCategory: CategoryTerm | undefined,
  today: CalendarDate,
): Classification {
  if (row.category?.isAlias) {
    return classifyBySex(row.category.term, row.sex ?? stored?.sex);
  }
  const term = row.category?.term ?? stored?.category;
  if (term) {
    return classifyByTerm(term, row.sex, stored?.sex);
  }
  if (defaultCategory) {
    return classifyBySex(defaultCategory, row.sex);
  }
  const ageMonths = row.birthDate ? countCompletedMonths(row.birthDate, today) : row.ageMonths;
  if (row.sex === undefined || ageMonths === undefined) {
    throw new RowError('category_missing');
  }
  return { sex: row.sex, category: suggestCategory(row.sex, ageMonths) };
}
