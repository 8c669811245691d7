import { listEntries } from '@/features/finance/repositories/entryListRepository';

export const price = { priceUnit: 'head', unitPriceCents: 500_000, firstDueDate: '2027-04-10' };
export const SALE = { reason: 'sale', date: '2027-03-10', toLotId: null, toPaddockId: null };

export async function listReceivables(scope) {
  return (await listEntries(scope, { kind: 'receivable', status: 'open', today: '2027-03-15' }))
    .items;
}

export async function listReceivableCents(scope) {
  return (await listReceivables(scope)).map(({ amountCents }) => amountCents);
}
