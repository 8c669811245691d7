import { readingTable } from '@aboio/domain/readings';
import { noop, range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';

import { insertPaddock, updateRow } from '@dev/testing/herdFixtures.ts';
import {
  addPhotoServices,
  createDraftWithImages,
  createJpeg,
} from '@dev/testing/readingFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';

import { listConflicts } from '@/sync/conflicts';

import { listReadingDrafts } from '../repositories/draftRepository';
import { findReading } from '../repositories/readingRepository';
import { captureDraftPhotos, recoverInterruptedDraft } from '../services/draftPhotos';
import { discardReadingDraft, openReadingDraft, storeReadingDraft } from '../services/drafts';
import { recordReading } from '../services/recordReading';
import { submitReadingDraft } from '../services/submitReadingDraft';

let phone;

beforeEach(async () => {
  phone = addPhotoServices((await createTestFarm()).phone);
});

const editDraft = (draft, values) => ({ ...draft, values: { ...draft.values, ...values } });

it('recovers the form and the photo after the process ends behind the camera', async () => {
  const draft = editDraft(await openReadingDraft(phone, {}), { notes: 'Sal molhado' });
  phone.services.camera.captureImages = () => new Promise(noop);
  phone.services.camera.recoverImages = async () => [createJpeg(1)];
  void captureDraftPhotos(phone, { draft, source: 'camera' });

  const capture = await recoverInterruptedDraft(phone);

  expect(capture.draft.values).toMatchObject({
    notes: 'Sal molhado',
    photoIds: [expect.any(String)],
  });
});

it('reports a photo that Android did not deliver after the process ended', async () => {
  const draft = await openReadingDraft(phone, {});
  phone.services.camera.captureImages = () => new Promise(noop);
  phone.services.camera.recoverImages = async () => [];
  void captureDraftPhotos(phone, { draft, source: 'camera' });

  expect(await recoverInterruptedDraft(phone)).toEqual({ draft: null, isRecovered: false });
});

it('does not treat a denied camera as an interrupted capture', async () => {
  const draft = editDraft(await openReadingDraft(phone, {}), { score: 1 });
  await expect(captureDraftPhotos(phone, { draft, source: 'camera' })).rejects.toMatchObject({
    code: 'camera_denied',
  });

  expect(await recoverInterruptedDraft(phone)).toBeNull();
});

it('attaches at most 5 photos', async () => {
  const draft = await createDraftWithImages(phone, range(7).map(createJpeg));

  expect(draft.values.photoIds).toHaveLength(5);
});

it('stores no draft for an untouched form', async () => {
  await storeReadingDraft(phone, await openReadingDraft(phone, {}));

  expect(await listReadingDrafts(phone)).toEqual([]);
});

it('deletes the draft when it is submitted', async () => {
  await submitReadingDraft(phone, await createDraftWithImages(phone, []));

  expect(await listReadingDrafts(phone)).toEqual([]);
});

it('keeps the draft when its submission is refused', async () => {
  const draft = await createDraftWithImages(phone, [createJpeg(1)]);

  await expect(submitReadingDraft(phone, editDraft(draft, { target: {} }))).rejects.toThrow();

  expect(await listReadingDrafts(phone)).toEqual([draft]);
});

it('keeps the photos of a draft through a sync', async () => {
  await createDraftWithImages(phone, [createJpeg(1)]);

  await phone.sync();

  expect(phone.services.photoStorage.files.size).toBe(1);
});

it('deletes the photos of a discarded draft', async () => {
  await discardReadingDraft(phone, await createDraftWithImages(phone, [createJpeg(1)]));

  await phone.sync();

  expect(phone.services.photoStorage.files.size).toBe(0);
});

it('does not revert a change made while the edit form was open', async () => {
  const draft = await createDraftWithImages(phone, []);
  await submitReadingDraft(phone, draft);
  const openForm = await openReadingDraft(phone, { readingId: draft.readingId });
  await submitReadingDraft(phone, editDraft(openForm, { notes: 'Choveu' }));

  await submitReadingDraft(phone, editDraft(openForm, { score: 4 }));

  expect(await findReading(phone, draft)).toMatchObject({ notes: 'Choveu', score: 4 });
});

it('lists a conflict when a stored draft replaces notes that were pulled since', async () => {
  const { phone, addPhone, clock } = await createTestFarm();
  const target = { paddockId: await insertPaddock(phone) };
  const readingId = await recordReading(phone, { type: 'water', status: 'dirty', target });
  await phone.sync();
  const otherPhone = await addPhone({ role: 'manager' });
  const draft = editDraft(await openReadingDraft(phone, { readingId }), { notes: 'typed' });
  await storeReadingDraft(phone, draft);
  await updateRow(otherPhone, readingTable, readingId, { notes: 'pulled' });
  await syncPhones(otherPhone, phone);
  clock.advanceMinutes(1);

  await submitReadingDraft(phone, await openReadingDraft(phone, { readingId }));
  await phone.sync();

  expect(await listConflicts(phone)).toMatchObject([{ discardedValues: { notes: 'pulled' } }]);
});
