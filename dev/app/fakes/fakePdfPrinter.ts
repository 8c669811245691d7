import type { PdfPrinter } from '@/platform/pdfPrinter';

/** Returns the HTML itself. Printing that file from the browser gives the PDF's pages. */
export const fakePdfPrinter: PdfPrinter = {
  printDocument: ({ html }, baseName) =>
    Promise.resolve({
      name: `${baseName}.html`,
      mimeType: 'text/html',
      bytes: new TextEncoder().encode(html),
    }),
};
