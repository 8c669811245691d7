import { Mutex } from 'async-mutex';
import { withTimeout } from 'es-toolkit';
import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '../pdfPrinter';
import { consumeTemporaryFile } from './consumeTemporaryFile';

/** A job never settles if its web view ends, and would hold the mutex forever. */
const PRINT_TIMEOUT_MS = 120_000;
/** Android's default follows the system's font size, and the rows would overflow their pages. */
const TEXT_ZOOM_PERCENT = 100;

/** Concurrent print jobs can hang on Android. */
const printMutex = new Mutex();

export const nativePdfPrinter: PdfPrinter = {
  async printDocument({ html, page: { width, height, margin } }, baseName) {
    // Only iOS reads `margins`. Android takes them from the `@page` rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const options = { html, width, height, margins, textZoom: TEXT_ZOOM_PERCENT };
    const { uri } = await printMutex.runExclusive(() =>
      withTimeout(() => printToFileAsync(options), PRINT_TIMEOUT_MS),
    );
    const bytes = await consumeTemporaryFile(uri);
    return { name: `${baseName}.pdf`, mimeType: 'application/pdf', bytes };
  },
};
