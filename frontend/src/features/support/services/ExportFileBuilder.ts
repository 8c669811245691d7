import { deburr, sumBy } from 'es-toolkit';

import type { SharedFile } from '@/platform/files';
import { type OutputSheet, writeXlsx, XLSX_MIME_TYPE } from '@/spreadsheets';

function sanitizeFileName(name: string): string {
  return deburr(name).replace(/[^\w -]+/g, '-');
}

/**
 * Builds one workbook, or a ZIP of one workbook per sheet once the rows exceed `maxRowCount`. The
 * writer holds a whole workbook in memory, which a phone cannot do for a large farm.
 */
export class ExportFileBuilder {
  private readonly pendingSheets: OutputSheet[] = [];
  private readonly workbooks = new Map<string, Uint8Array>();

  constructor(private readonly maxRowCount: number) {}

  async addSheet(sheet: OutputSheet): Promise<void> {
    this.pendingSheets.push(sheet);
    if (sumBy(this.pendingSheets, ({ rows }) => rows.length) > this.maxRowCount) {
      await this.writePendingSheets();
    }
  }

  async buildFile(title: string): Promise<SharedFile> {
    const baseName = sanitizeFileName(title);
    if (this.workbooks.size === 0) {
      return {
        name: `${baseName}.xlsx`,
        mimeType: XLSX_MIME_TYPE,
        bytes: await writeXlsx(this.pendingSheets),
      };
    }
    await this.writePendingSheets();
    const { zipSync } = await import('fflate');
    // An XLSX file is already compressed.
    const bytes = zipSync(Object.fromEntries(this.workbooks), { level: 0 });
    return { name: `${baseName}.zip`, mimeType: 'application/zip', bytes };
  }

  private async writePendingSheets(): Promise<void> {
    for (const sheet of this.pendingSheets.splice(0)) {
      const fileNumber = String(this.workbooks.size + 1).padStart(2, '0');
      this.workbooks.set(
        `${fileNumber} ${sanitizeFileName(sheet.name)}.xlsx`,
        await writeXlsx([sheet]),
      );
    }
  }
}
