import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListRow,
  ListSkeleton,
  RowGroup,
  SectionErrorNotice,
  SectionHeader,
} from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import type { OpenProblem } from '../repositories/problemRepository';
import { useListOpenProblemsQuery } from '../store/readingsApi';
import { ProblemRow } from './ProblemRow';

const MAX_ROW_COUNT = 3;

function ProblemRows({ problems }: { problems: OpenProblem[] | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!problems) {
    return <ListSkeleton rowCount={2} isPadded={false} />;
  }
  return (
    <RowGroup>
      {problems.length === 0 && (
        <ListRow
          icon="checkmark-done"
          title={t('field.attention.emptyTitle')}
          subtitle={t('field.attention.emptyMessage')}
        />
      )}
      {problems.slice(0, MAX_ROW_COUNT).map((problem) => (
        <ProblemRow key={problem.latestReading.id} problem={problem} />
      ))}
    </RowGroup>
  );
}

export function AttentionSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const {
    currentData: problems,
    error,
    refetch,
  } = useListOpenProblemsQuery({ farmId: useActiveFarmId() });
  const count = problems?.length ?? 0;
  return (
    <>
      <SectionHeader
        title={t('field.attention.title')}
        linkLabel={count > MAX_ROW_COUNT ? t('field.attention.showAll', { count }) : undefined}
        onPressLink={() => navigation.navigate('OpenProblems')}
      />
      {error ? <SectionErrorNotice onRetry={refetch} /> : <ProblemRows problems={problems} />}
    </>
  );
}
