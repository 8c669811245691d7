import { RuleError } from '@aboio/domain/errors';
import { sum } from 'es-toolkit';
import { strFromU8, Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';

import { assertCellCountWithinLimit } from './cellLimit';

const MAX_INFLATED_MEGABYTES = 64;

/** Deflate expands at most 1,032 times, so one chunk gives at most 17 MB. */
const CHUNK_BYTES = 16 * 1024;

/** Pictures and other attachments are left out. */
const DATA_ENTRY_PATTERN = /\.(xml|rels|bin|vml)$/i;
const SHEET_ENTRY_PATTERN = /(sheet[^/]*|content)\.xml$/i;

function listDeclaredSizes(bytes: Uint8Array): Map<string, number> {
  const sizesByName = new Map<string, number>();
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (DATA_ENTRY_PATTERN.test(name)) {
        sizesByName.set(name, originalSize);
      }
      return false;
    },
  });
  return sizesByName;
}

/**
 * Returns the workbook's archive without compression. SheetJS inflates with no limit, so it is
 * only given entries that were inflated here, each to exactly its declared size.
 */
export function inflateWorkbook(bytes: Uint8Array): Uint8Array {
  const sizesByName = listDeclaredSizes(bytes);
  if (sum([...sizesByName.values()]) > MAX_INFLATED_MEGABYTES * 1024 * 1024) {
    throw new RuleError('import_workbook_too_large', { maxMegabytes: MAX_INFLATED_MEGABYTES });
  }

  const entries = new Map<string, Uint8Array>();
  const unzip = new Unzip((entry) => {
    const declaredSize = sizesByName.get(entry.name);
    if (declaredSize === undefined || entries.has(entry.name)) {
      return;
    }
    const content = new Uint8Array(declaredSize);
    let size = 0;
    entry.ondata = (error, chunk, isFinal) => {
      if (error) {
        throw error;
      }
      // Throws a RangeError as soon as the entry outgrows `declaredSize`.
      content.set(chunk, size);
      size += chunk.length;
      if (isFinal && size === declaredSize) {
        entries.set(entry.name, content);
      }
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
  }

  if (entries.size !== sizesByName.size) {
    throw new RangeError(`${entries.size} of ${sizesByName.size} entries have their declared size`);
  }
  assertCellCountWithinLimit(
    [...entries]
      .filter(([name]) => SHEET_ENTRY_PATTERN.test(name))
      .map(([, xml]) => strFromU8(xml)),
  );
  return zipSync(Object.fromEntries(entries), { level: 0 });
}
