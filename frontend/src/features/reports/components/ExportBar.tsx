import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, ActionSheet, Button, type IconName, useConfirm } from '@/components/ui';
import { useActiveFarmId } from '@/store';

import { EXPORT_FORMATS, type ExportFormat, MAX_PDF_ROW_COUNT } from '../exports/buildReportFile';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import type { ReportFilters } from '../model';
import { useShareReportMutation } from '../store/reportsApi';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  pdf: 'document-text-outline',
  xlsx: 'grid-outline',
  csv: 'list-outline',
};

interface ExportBarProps {
  reportId: string;
  filters: ReportFilters;
  rowCount: number;
}

export function ExportBar({ reportId, filters, rowCount }: ExportBarProps): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const isNarrow = useIsNarrowScreen();
  const confirm = useConfirm();
  const [shareReport, { isLoading }] = useShareReportMutation();
  const [isOpen, setIsOpen] = useState(false);

  async function exportReport(format: ExportFormat): Promise<void> {
    if (format !== 'pdf' || rowCount <= MAX_PDF_ROW_COUNT) {
      await shareReport({ farmId, reportId, filters, format }).unwrap();
      return;
    }
    const isXlsxAccepted = await confirm({
      title: t('reports.export.tooLongTitle'),
      message: t('reports.export.tooLongMessage', { maxRowCount: MAX_PDF_ROW_COUNT, rowCount }),
      confirmLabel: t('reports.export.useXlsx'),
    });
    if (isXlsxAccepted) {
      await exportReport('xlsx');
    }
  }

  return (
    <ActionBar>
      <Button
        icon="share-outline"
        label={t(isNarrow ? 'reports.export.title' : 'reports.export.action')}
        isBusy={isLoading}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={t('reports.export.title')}
        subtitle={t('reports.rowCount', { count: rowCount })}
        actions={EXPORT_FORMATS.map((format) => ({
          icon: FORMAT_ICONS[format],
          label: t(`reports.export.${format}.label`),
          description: t(`reports.export.${format}.description`),
          onPress: () => exportReport(format),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </ActionBar>
  );
}
