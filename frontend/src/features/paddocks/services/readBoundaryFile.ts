import { RuleError } from '@aboio/domain/errors';
import { type ParsedKml, parseKml } from '@aboio/domain/geography/kml';
import { type UnzipFileInfo, unzipSync } from 'fflate';

import type { PickedFile } from '@/platform/files';
import { decodeText } from '@/spreadsheets/decodeText';

const MAX_FILE_SIZE_MB = 10;

/** Reads a KML or KMZ file, whatever its extension. */
export async function readBoundaryFile(file: PickedFile, defaultName: string): Promise<ParsedKml> {
  assertWithinSizeLimit(file.sizeBytes);
  const bytes = await file.readBytes();
  const isZipArchive = bytes[0] === 0x50 && bytes[1] === 0x4b;
  const text = decodeText(isZipArchive ? extractKml(bytes) : bytes);
  if (text === null) {
    throw new RuleError('kml_invalid');
  }
  return parseKml(text, defaultName);
}

/** The document of a KMZ file is its first `.kml` entry. No other entry is decompressed. */
function extractKml(archive: Uint8Array): Uint8Array {
  let documentName: string | undefined;

  function selectDocument({ name, originalSize }: UnzipFileInfo): boolean {
    if (documentName !== undefined || !/\.kml$/i.test(name)) {
      return false;
    }
    assertWithinSizeLimit(originalSize);
    documentName = name;
    return true;
  }

  try {
    return Object.values(unzipSync(archive, { filter: selectDocument }))[0] ?? new Uint8Array();
  } catch (error) {
    throw error instanceof RuleError ? error : new RuleError('kml_invalid');
  }
}

function assertWithinSizeLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_MB * 2 ** 20) {
    throw new RuleError('kml_too_large', { sizeBytes, maxSizeMb: MAX_FILE_SIZE_MB });
  }
}
