import type { SharedFile } from './files';

export interface PrintDocument {
  html: string;
  /** In points. The document's `@page` rule has the same values. */
  page: { width: number; height: number; margin: number };
}

export interface PdfPrinter {
  /** `baseName` is the file name without an extension. */
  printDocument: (document: PrintDocument, baseName: string) => Promise<SharedFile>;
}
