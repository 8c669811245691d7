import type { PdfPrinter } from '@/platform/pdfPrinter';

export const fakePdfPrinter: PdfPrinter = {};
