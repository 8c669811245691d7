import type { AcceptedRow, ImportKind, PlannedRow } from '@aboio/domain/herdImport';
import type { ReactNode } from 'react';

import { canPrintOnEarTag, EarTag, Icon, ListRow } from '@/components/ui';
import { formatCategory } from '@/features/herd/labels';
import { formatDate, formatKg, joinDetails, t } from '@/i18n';

import { describeRejection } from '../services/describeRejection';

const OUTCOME_ICONS = {
  created: { name: 'checkmark-circle', color: 'brand' },
  updated: { name: 'sync-circle', color: 'info' },
  unchanged: { name: 'remove-circle-outline', color: 'muted' },
  rejected: { name: 'alert-circle', color: 'danger' },
} as const;

interface RowDescription {
  title: string;
  detail: string;
}

function describeAnimal({ animal, breedName, source, outcome }: AcceptedRow): RowDescription {
  const [weight] = source.weights;
  return {
    title: joinDetails(formatCategory(animal.category, animal.sex), breedName),
    detail: joinDetails(
      source.name,
      weight && formatKg(weight.weightKg),
      outcome !== 'created' && t(`herdImport.outcomes.${outcome}`),
    ),
  };
}

function describeWeighings({ source: { weights }, outcome }: AcceptedRow): RowDescription {
  return {
    title: joinDetails(...weights.map(({ weightKg }) => formatKg(weightKg))),
    detail: joinDetails(
      ...weights.map(({ date }) => date && formatDate(date)),
      outcome === 'unchanged' && t('herdImport.outcomes.existing'),
    ),
  };
}

export function PlannedRowItem({ row, kind }: { row: PlannedRow; kind: ImportKind }): ReactNode {
  const isRejected = row.outcome === 'rejected';
  const describeAcceptedRow = kind === 'animals' ? describeAnimal : describeWeighings;
  const { title, detail } = isRejected ? describeRejection(row) : describeAcceptedRow(row);
  const tag = isRejected ? row.tag : row.animal.tag;
  return (
    <ListRow
      leading={<EarTag tag={tag} size="small" />}
      title={joinDetails(!canPrintOnEarTag(tag) && tag, title)}
      subtitle={joinDetails(t('herdImport.line', { lineNumber: row.lineNumber }), detail)}
      subtitleColor={isRejected ? 'danger' : 'secondary'}
      trailing={<Icon {...OUTCOME_ICONS[row.outcome]} size={24} />}
    />
  );
}
