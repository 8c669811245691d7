import { calendarDateSchema, instantSchema } from '@aboio/domain/calendar';
import type { Fields } from '@aboio/domain/tables';
import { validate as isUuid } from 'uuid';

import type { FarmScope } from '@/database/context';
import { listRowsByIds } from '@/database/rowReader';
import { formatDate, formatDateTime, formatNumber, joinDetails, t, UNKNOWN_VALUE } from '@/i18n';
import type { TableDescriber } from '@/registry/tableDescriber';

export interface RowDescription extends Pick<TableDescriber, 'label' | 'icon'> {
  summary: string;
}

/** Formats rows and values for the user. It never returns an id, an enum value or a field name. */
export class RowFormatter {
  constructor(
    private readonly scope: FarmScope,
    private readonly describers: readonly TableDescriber[],
    private readonly timeZone: string,
  ) {}

  /** `knownFields` are the fallback for a row that this phone no longer stores. */
  async describeRow(
    tableName: string,
    rowId: string,
    knownFields: Fields,
  ): Promise<RowDescription> {
    const describer = this.findDescriber(tableName);
    if (!describer) {
      return { label: t('sync.values.record'), icon: 'document-text-outline', summary: '' };
    }
    const [row = knownFields] = await listRowsByIds(this.scope, describer.table, [rowId]);
    const summary = await this.summarizeRow(describer, row, describer.summaryFields);
    return { label: describer.label, icon: describer.icon, summary };
  }

  getFieldLabel(tableName: string, field: string): string {
    return this.findDescriber(tableName)?.fields[field]?.label ?? t('sync.values.otherField');
  }

  async formatField(tableName: string, field: string, value: unknown): Promise<string> {
    if (value === null || value === '') {
      return t('sync.values.empty');
    }
    const describer = this.findDescriber(tableName);
    // A newer app may have written a field or an enum value that this one cannot format.
    if (!describer?.table.fields.shape[field]?.safeParse(value).success) {
      return UNKNOWN_VALUE;
    }
    const formattedValue = describer.fields[field]?.format?.(value);
    if (formattedValue === undefined && typeof value === 'string' && isUuid(value)) {
      return this.describeReference(describer.table.references?.[field] ?? [], value);
    }
    return formattedValue ?? this.formatPlainValue(value);
  }

  private findDescriber(tableName: string): TableDescriber | undefined {
    return this.describers.find((describer) => describer.table.name === tableName);
  }

  private async summarizeRow(
    { table }: TableDescriber,
    row: Fields,
    fields: readonly string[],
  ): Promise<string> {
    const presentFields = fields.filter((field) => (row[field] ?? '') !== '');
    return joinDetails(
      ...(await Promise.all(
        presentFields.map((field) => this.formatField(table.name, field, row[field])),
      )),
    );
  }

  /** Follows no further reference, so a cycle of rows cannot recurse. */
  private async describeReference(tableNames: readonly string[], rowId: string): Promise<string> {
    for (const describer of this.describers.filter(({ table }) =>
      tableNames.includes(table.name),
    )) {
      const [row] = await listRowsByIds(this.scope, describer.table, [rowId]);
      if (row) {
        const ownFields = describer.summaryFields.filter(
          (field) => !describer.table.references?.[field],
        );
        return (await this.summarizeRow(describer, row, ownFields)) || describer.label;
      }
    }
    return t('sync.values.otherRecord');
  }

  private formatPlainValue(value: unknown): string {
    if (typeof value === 'number') {
      return formatNumber(value, 3);
    }
    if (typeof value === 'boolean') {
      return t(value ? 'common.yes' : 'common.no');
    }
    if (Array.isArray(value)) {
      return t('sync.values.itemCount', { count: value.length });
    }
    if (typeof value !== 'string') {
      return UNKNOWN_VALUE;
    }
    if (instantSchema.safeParse(value).success) {
      return formatDateTime(value, this.timeZone);
    }
    return calendarDateSchema.safeParse(value).success ? formatDate(value) : value;
  }
}
