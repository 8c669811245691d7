import type { PdfPrinter } from '../pdfPrinter';

export const nativePdfPrinter: PdfPrinter = {};
