import { countOutcomes } from '@aboio/domain/herdImport';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, CardList, Chip, ChipRow, Notice } from '@/components/ui';
import { translateError } from '@/i18n';

import { formatImportedCount } from '../labels';
import { OutcomeTiles } from './OutcomeTiles';
import { PlannedRowItem } from './PlannedRowItem';
import { PlanNotices, type PlanNoticesProps } from './PlanNotices';
import { StepHeader } from './StepHeader';

const PREVIEW_ROW_COUNT = 20;

interface PreviewStepProps extends PlanNoticesProps {
  fileName: string;
  /** Why the last attempt to import failed. */
  error: unknown;
  onSubmit: () => void;
}

export function PreviewStep({
  fileName,
  error,
  onSubmit,
  ...noticeProps
}: PreviewStepProps): ReactNode {
  const { source, plan } = noticeProps;
  const { t } = useTranslation();
  const [showsOnlyErrors, setShowsOnlyErrors] = useState(false);
  const { kind } = source.settings;
  const counts = countOutcomes(plan);
  const hasChanges = counts.created + counts.updated > 0;
  const rows = showsOnlyErrors
    ? plan.rows.filter((row) => row.outcome === 'rejected')
    : plan.rows.slice(0, PREVIEW_ROW_COUNT);

  const header = (
    <>
      <OutcomeTiles kind={kind} counts={counts} />
      <PlanNotices {...noticeProps} />
      <ChipRow>
        <Chip
          label={
            plan.rows.length > PREVIEW_ROW_COUNT
              ? t('herdImport.preview.firstRows', { count: PREVIEW_ROW_COUNT })
              : t('herdImport.preview.allRows')
          }
          isSelected={!showsOnlyErrors}
          onPress={() => setShowsOnlyErrors(false)}
        />
        <Chip
          label={t('herdImport.preview.onlyErrors')}
          isSelected={showsOnlyErrors}
          onPress={() => setShowsOnlyErrors(true)}
        />
      </ChipRow>
    </>
  );

  return (
    <>
      <StepHeader step={3} title={t('herdImport.preview.title')} fileName={fileName} />
      <CardList
        items={rows}
        getKey={(row) => String(row.lineNumber)}
        renderItem={(row) => <PlannedRowItem row={row} kind={kind} />}
        header={header}
        empty={<Notice tone="success" message={t('herdImport.preview.noErrors')} />}
      />
      <ActionBar>
        {error !== undefined && (
          <Notice
            tone="error"
            title={t('herdImport.preview.failed')}
            message={translateError(error)}
          />
        )}
        <Button
          label={
            hasChanges
              ? t('herdImport.preview.submit', { records: formatImportedCount(kind, counts) })
              : t('herdImport.preview.nothingToImport')
          }
          isDisabled={!hasChanges}
          onPress={onSubmit}
        />
      </ActionBar>
    </>
  );
}
