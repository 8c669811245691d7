import type { ParsedKml } from '@aboio/domain/geography/kml';

import { t } from '@/i18n';
import { usePlatformServices } from '@/platform/PlatformContext';

interface BoundaryFile extends ParsedKml {
  name: string;
}

/** Returns a function that resolves with null when the user cancels. */
export function usePickBoundaryFile(): () => Promise<BoundaryFile | null> {
  const { files } = usePlatformServices();
  return async () => {
    // No MIME filter: messaging apps save KML files as `application/octet-stream`.
    const file = await files.pickFile();
    if (!file) {
      return null;
    }
    const { readBoundaryFile } = await import('../services/readBoundaryFile');
    return { name: file.name, ...(await readBoundaryFile(file, t('paddocks.import.defaultName'))) };
  };
}
