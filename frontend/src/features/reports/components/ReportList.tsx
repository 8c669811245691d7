import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardList, IconButton, Text } from '@/components/ui';
import { useFarmScreens } from '@/navigation/useFarmScreens';

import { usePushLink } from '../hooks/usePushLink';
import type { ReportRow, ReportTable } from '../model';
import { getRowSection } from '../model/rowLayout';
import { ReportRowView } from './ReportRowView';

const NO_TABLE: ReportTable = { title: '', columns: [], rows: [] };

interface ReportListProps {
  /** Undefined while it loads or after it failed to. */
  table: ReportTable | undefined;
  header?: ReactNode;
  /** Shown in place of a table that is undefined or has no rows. */
  fallback: ReactElement;
}

/** The virtualized table, which is the scrolling body of its screen. */
export function ReportList({ table = NO_TABLE, header, fallback }: ReportListProps): ReactNode {
  const { t } = useTranslation();
  const { title, columns, rows } = table;
  const screens = useFarmScreens();
  const pushLink = usePushLink();
  const [isReversed, setIsReversed] = useState(false);
  const orderedRows = useMemo(() => (isReversed ? [...rows].reverse() : rows), [rows, isReversed]);
  const hasSections = columns.some((column) => column.role === 'section');

  function renderRow(row: ReportRow): ReactNode {
    const { link } = row;
    const canOpen = link !== null && screens.some((screen) => screen.name === link.name);
    return (
      <ReportRowView
        columns={columns}
        row={row}
        onPress={canOpen ? () => pushLink(link) : undefined}
      />
    );
  }

  const tableHeading = rows.length > 0 && (
    <View className="-mb-3 -mr-2 -mt-1 min-h-touch flex-row items-center gap-1">
      <Text role="heading" variant="heading" className="flex-1 py-2">
        {title}
      </Text>
      <Text variant="helper" color="secondary">
        {t('reports.rowCount', { count: rows.length })}
      </Text>
      <IconButton
        icon="swap-vertical"
        label={t('reports.reverseOrder')}
        isDisabled={rows.length === 1}
        onPress={() => setIsReversed(!isReversed)}
      />
    </View>
  );

  return (
    <CardList
      items={orderedRows}
      getKey={(_row, index) => String(index)}
      getSection={hasSections ? (row) => getRowSection(columns, row) : undefined}
      renderItem={renderRow}
      header={
        <>
          {header}
          {tableHeading}
        </>
      }
      empty={fallback}
    />
  );
}
