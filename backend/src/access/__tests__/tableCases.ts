export const ROLES = ['owner', 'manager', 'field', 'tech', 'finance'];

/** Values that appear only in finance rows. */
export const SECRET_TEXT = 'Sigiloso';
export const SECRET_CENTS = 987654321;

const HERD_ACCESS = { readers: ROLES, writers: ['owner', 'manager'] };
const FIELD_ACCESS = { readers: ROLES, writers: ['owner', 'manager', 'field', 'tech'] };
const FINANCE_ACCESS = { readers: ['owner', 'finance'], writers: ['owner', 'finance'] };

const date = '2026-03-01';
const recordedAt = '2026-03-01T12:00:00.000Z';
const labelFields = { doseUnit: 'ml', meatWithdrawalDays: 28, milkWithdrawalDays: 0 };

/**
 * Who may read, create and delete the rows of each table that a phone writes. `deleters` defaults
 * to `writers`. `buildFields` receives the id of one row of each table above it.
 */
export const TABLE_CASES = {
  breeds: { ...HERD_ACCESS, buildFields: () => ({ name: 'Pantaneiro', gestationDays: 285 }) },
  lots: { ...HERD_ACCESS, buildFields: () => ({ name: 'Engorda 1', purpose: 'engorda' }) },
  paddocks: { ...HERD_ACCESS, buildFields: () => ({ name: 'P1' }) },
  animals: {
    ...FIELD_ACCESS,
    deleters: ['owner', 'manager'],
    buildFields: () => ({ tag: '12', sex: 'F', category: 'vaca' }),
  },
  movements: {
    ...FIELD_ACCESS,
    buildFields: (ids) => ({ animalIds: [ids.animals], reason: 'transfer', date, recordedAt }),
  },
  weighings: {
    ...FIELD_ACCESS,
    buildFields: (ids) => ({
      animalId: ids.animals,
      weightKg: 400,
      source: 'manual',
      date,
      recordedAt,
    }),
  },
  weighingSessions: {
    ...FIELD_ACCESS,
    buildFields: () => ({
      lotId: null,
      isAutoSaveEnabled: false,
      isWeightSpoken: false,
      draftRanges: [],
      date,
    }),
  },
  readings: {
    ...FIELD_ACCESS,
    buildFields: (ids) => ({ type: 'trough', lotId: ids.lots, takenAt: recordedAt, date }),
  },
  photos: { ...FIELD_ACCESS, buildFields: (ids) => ({ readingId: ids.readings }) },
  healthProducts: {
    ...FIELD_ACCESS,
    buildFields: () => ({ name: 'Ivermectina', kind: 'dewormer', ...labelFields }),
  },
  treatments: {
    ...FIELD_ACCESS,
    buildFields: (ids) => ({
      productId: ids.healthProducts,
      animalIds: [ids.animals],
      date,
      ...labelFields,
    }),
  },
  breedingEvents: {
    ...FIELD_ACCESS,
    buildFields: (ids) => ({ animalId: ids.animals, kind: 'insemination', date, recordedAt }),
  },
  milkings: {
    ...FIELD_ACCESS,
    buildFields: (ids) => ({ animalId: ids.animals, shift: 'morning', volumeLitres: 12, date }),
  },
  tankTotals: { ...FIELD_ACCESS, buildFields: () => ({ volumeLitres: 400, date }) },
  financialAccounts: {
    ...FINANCE_ACCESS,
    buildFields: () => ({ name: SECRET_TEXT, type: 'bank', openingBalanceCents: SECRET_CENTS }),
  },
  costCentres: { ...FINANCE_ACCESS, buildFields: () => ({ name: SECRET_TEXT }) },
  entries: {
    ...FINANCE_ACCESS,
    buildFields: () => ({
      kind: 'payable',
      description: SECRET_TEXT,
      amountCents: SECRET_CENTS,
      dueDate: date,
    }),
  },
  cashTransactions: {
    ...FINANCE_ACCESS,
    buildFields: (ids) => ({
      accountId: ids.financialAccounts,
      description: SECRET_TEXT,
      amountCents: SECRET_CENTS,
      date,
    }),
  },
  trades: {
    ...FINANCE_ACCESS,
    buildFields: () => ({
      kind: 'sale',
      headCount: 1,
      priceUnit: 'head',
      unitPriceCents: SECRET_CENTS,
      firstDueDate: date,
    }),
  },
  tradeMovements: {
    ...FINANCE_ACCESS,
    buildFields: (ids) => ({ tradeId: ids.trades, movementId: ids.movements }),
  },
};
