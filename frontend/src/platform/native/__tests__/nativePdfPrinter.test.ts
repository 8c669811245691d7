import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { nativePdfPrinter } from '../nativePdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.useFakeTimers();

const PDF_BYTES = Uint8Array.of(0x25, 0x50, 0x44, 0x46);
const DOCUMENT = { html: '<p>Rebanho</p>', page: { width: 595, height: 842, margin: 28 } };
const printedFile = new File(Paths.cache, 'printed.pdf');

beforeEach(() => {
  printedFile.write(PDF_BYTES);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
});

it('returns the printed bytes as a PDF file', async () => {
  expect(await nativePdfPrinter.printDocument(DOCUMENT, 'Inventário')).toEqual({
    name: 'Inventário.pdf',
    mimeType: 'application/pdf',
    bytes: PDF_BYTES,
  });
});

it("prints on the document's page instead of US Letter", async () => {
  await nativePdfPrinter.printDocument(DOCUMENT, 'Inventário');

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

it('leaves no copy in the cache', async () => {
  await nativePdfPrinter.printDocument(DOCUMENT, 'Inventário');

  expect(printedFile.exists).toBe(false);
});

it("ignores the system's font size", async () => {
  await nativePdfPrinter.printDocument(DOCUMENT, 'Inventário');

  expect(printToFileAsync.mock.lastCall[0].textZoom).toBe(100);
});

it('prints again after a job that never settles', async () => {
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
  const jobs = Promise.allSettled([
    nativePdfPrinter.printDocument(DOCUMENT, 'Inventário'),
    nativePdfPrinter.printDocument(DOCUMENT, 'Inventário'),
  ]);

  await jest.runAllTimersAsync();

  expect(await jobs).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
