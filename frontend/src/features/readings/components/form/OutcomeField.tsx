import type { ReadingType } from '@aboio/domain/readings';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui';
import { joinDetails } from '@/i18n';
import { useActiveFarmId } from '@/store';

import { getOutcomeChoices } from '../../outcomeChoices';
import type { ReadingValues } from '../../readingDraft';
import type { LinkedTarget } from '../../services/linkReadingTarget';
import { useListRecentTroughScoresQuery } from '../../store/readingsApi';

interface OutcomeFieldProps {
  control: Control<ReadingValues>;
  type: ReadingType;
  target: LinkedTarget | undefined;
}

export function OutcomeField({ control, type, target }: OutcomeFieldProps): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const subjectId = (target?.lot ?? target?.paddock)?.id;
  const { currentData: scores = [] } = useListRecentTroughScoresQuery(
    type === 'trough' && subjectId ? { farmId, subjectId } : skipToken,
  );

  return (
    <ChoiceField
      control={control}
      {...getOutcomeChoices(type)}
      hint={
        scores.length > 0
          ? t('readings.form.recentScores', {
              count: scores.length,
              scores: joinDetails(...scores.map(String)),
            })
          : undefined
      }
    />
  );
}
