import { lotTable } from '@aboio/domain/herd';
import { insertLot, insertRow, updateRow } from '@dev/testing/herdFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';
import { expect, it } from 'vitest';

it('refuses a row with the id that a later conflict would take', async () => {
  const { phone, server, addPhone } = await createTestFarm();
  const lotId = await insertLot(phone);
  await phone.sync();
  const otherPhone = await addPhone();
  await updateRow(phone, lotTable, lotId, { name: 'First' });
  await updateRow(otherPhone, lotTable, lotId, { name: 'Second' });
  await syncPhones(phone, otherPhone);
  const [conflict] = server.listRows(phone.farmId, 'conflicts');
  const emptyFarm = await createTestFarm();
  await insertRow(emptyFarm.phone, lotTable, { name: 'Lote', purpose: 'cria' }, conflict.id);

  await emptyFarm.phone.sync();

  expect(emptyFarm.server.listRows(emptyFarm.phone.farmId, lotTable.name)).toEqual([]);
});
