import { findLotPurposeInName } from '@aboio/domain/herd';
import { countOutcomes, type ImportPlan, type ImportSettings } from '@aboio/domain/herdImport';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { LOT_PURPOSE_OPTIONS } from '@/features/herd/labels';
import { t } from '@/i18n';

import { describeNewRows, formatList } from '../labels';
import { QuestionNotice } from './QuestionNotice';

interface SummaryNoticeProps {
  plan: ImportPlan;
  settings: ImportSettings;
  onChange: (settings: ImportSettings) => unknown;
}

/** Names the new lots, paddocks and breeds, and asks for the purpose of lots whose name has none. */
export function SummaryNotice({ plan, settings, onChange }: SummaryNoticeProps): ReactNode {
  const counts = countOutcomes(plan);
  const newRowLines = describeNewRows(plan);
  const title = newRowLines.length > 0 ? t('herdImport.preview.newRows') : undefined;
  const message = compact([
    ...newRowLines,
    settings.kind === 'animals' &&
      counts.unchanged > 0 &&
      t('herdImport.counts.unchanged', { count: counts.unchanged }),
    counts.weighings > 0 && t('herdImport.preview.weightUnit'),
  ]).join('\n');
  const namesWithoutPurpose = plan.newLots
    .map(({ name }) => name)
    .filter((name) => findLotPurposeInName(name) === undefined);

  if (namesWithoutPurpose.length === 0) {
    return message !== '' && <Notice title={title} message={message} />;
  }
  return (
    <QuestionNotice
      title={title}
      message={message}
      actionLabel={t('herdImport.lotPurpose.action', { count: namesWithoutPurpose.length })}
      sheetTitle={t('herd.labels.purpose')}
      sheetHint={t('herdImport.lotPurpose.hint', { names: formatList(namesWithoutPurpose) })}
      options={LOT_PURPOSE_OPTIONS}
      value={settings.defaultLotPurpose}
      onSelect={(defaultLotPurpose) => onChange({ ...settings, defaultLotPurpose })}
    />
  );
}
