export type { OutputColumn, OutputSheet, OutputValue } from './outputSheet';
export { CSV_MIME_TYPE, writeCsv } from './writeCsv';
export { writeXlsx, XLSX_MIME_TYPE } from './writeXlsx';
