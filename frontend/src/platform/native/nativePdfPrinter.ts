import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '../pdfPrinter';

/** Concurrent print jobs can hang on Android. */
const printMutex = new Mutex();

export const nativePdfPrinter: PdfPrinter = {
  async printDocument({ html, page: { width, height, margin } }, baseName) {
    // Only iOS reads `margins`. Android takes them from the `@page` rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printMutex.runExclusive(() =>
      printToFileAsync({ html, width, height, margins }),
    );
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return { name: `${baseName}.pdf`, mimeType: 'application/pdf', bytes };
  },
};
