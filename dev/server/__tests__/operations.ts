import { v7 as createId } from 'uuid';

export function getInstantInMinutes(minuteCount) {
  return new Date(Date.now() + minuteCount * 60_000).toISOString();
}

export function buildCreate(table, payload, overrides = {}) {
  return {
    id: createId(),
    operationGroupId: createId(),
    table,
    rowId: createId(),
    op: 'upsert',
    payload,
    baseVersion: null,
    updatedAt: getInstantInMinutes(0),
    ...overrides,
  };
}

export function buildAnimal(fields = {}, overrides = {}) {
  return buildCreate('animals', { tag: '12', sex: 'M', category: 'boi', ...fields }, overrides);
}

export function buildLot() {
  return buildCreate('lots', { name: 'Engorda 1', purpose: 'engorda' });
}

export function buildWeighing(animalId, weightKg = 400) {
  const time = { date: '2026-03-01', recordedAt: '2026-03-01T12:00:00.000Z' };
  return buildCreate('weighings', { animalId, weightKg, source: 'manual', ...time });
}

export function buildTransfer(animalIds) {
  const time = { date: '2026-03-01', recordedAt: '2026-03-01T12:00:00.000Z' };
  return buildCreate('movements', { animalIds, reason: 'transfer', ...time });
}

/** `animal` is the row as its editor had pulled it. */
export function buildAnimalEdit(animal, payload, overrides = {}) {
  return buildCreate('animals', payload, {
    rowId: animal.id,
    baseVersion: animal.version,
    ...overrides,
  });
}

export function buildAnimalDelete(animal, overrides = {}) {
  return buildAnimalEdit(animal, {}, { op: 'delete', ...overrides });
}

export function buildGroup(operations) {
  const operationGroupId = createId();
  return operations.map((operation) => ({ ...operation, operationGroupId }));
}
