import { countOutcomes, type ImportPlan } from '@aboio/domain/herdImport';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, ProgressBar, ScrollBody, Text } from '@/components/ui';
import { formatPercent } from '@/i18n';

import { formatImportedCount } from '../labels';
import type { ImportSource } from '../services/importSheet';
import { StepHeader } from './StepHeader';

interface ProgressStepProps {
  fileName: string;
  source: ImportSource;
  plan: ImportPlan;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressStep({ fileName, source, plan, progress }: ProgressStepProps): ReactNode {
  const { t } = useTranslation();
  const counts = useMemo(() => countOutcomes(plan), [plan]);
  const records = formatImportedCount(source.settings.kind, counts);
  return (
    <>
      <StepHeader step={3} title={t('herdImport.progress.title')} fileName={fileName} />
      <ScrollBody>
        <EmptyView
          title={t('herdImport.progress.heading', { records })}
          message={t('herdImport.progress.message')}
        >
          <ProgressBar progress={progress} accessibilityLabel={t('herdImport.progress.title')} />
          <Text variant="label" color="brand" isTabular className="text-center">
            {formatPercent(progress * 100, 0)}
          </Text>
        </EmptyView>
      </ScrollBody>
    </>
  );
}
