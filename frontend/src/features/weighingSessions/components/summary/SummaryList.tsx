import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  canPrintOnEarTag,
  CardList,
  Chip,
  ChipRow,
  EarTag,
  EmptyView,
  ListRow,
  Notice,
} from '@/components/ui';
import { AnimalRow } from '@/features/herd/components/AnimalRow';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';
import { formatKg, joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useContributions } from '@/registry/useContributions';

import { formatGain } from '../../labels';
import type { SessionSummary } from '../../repositories/sessionSummaryRepository';
import type { SessionWeighing } from '../../repositories/sessionWeighingRepository';
import { SummaryFigures } from './SummaryFigures';

type SummaryItem = SessionWeighing | AnimalSummary;

function getAnimalId(item: SummaryItem): string {
  return 'weighingId' in item ? item.animalId : item.id;
}

function SummaryRow({ item }: { item: SummaryItem }): ReactNode {
  const navigation = useAppNavigation();
  const onPress = (): void => navigation.navigate('AnimalDetail', { animalId: getAnimalId(item) });
  if (!('weighingId' in item)) {
    return <AnimalRow animal={item} onPress={onPress} />;
  }
  return (
    <ListRow
      leading={<EarTag tag={item.tag} />}
      title={joinDetails(!canPrintOnEarTag(item.tag) && item.tag, formatKg(item.weightKg))}
      subtitle={formatGain(item)}
      subtitleColor={(item.gainKg ?? 0) < 0 ? 'danger' : 'secondary'}
      onPress={onPress}
    />
  );
}

export function SummaryList({ summary }: { summary: SessionSummary }): ReactNode {
  const { t } = useTranslation();
  const sections = useContributions('weighingSessionSections');
  const [isMissingShown, setIsMissingShown] = useState(false);
  const { session, weighings, missingAnimals } = summary;
  const animalIds = weighings.map(({ animalId }) => animalId);

  const header = (
    <>
      {weighings.length > 0 && <SummaryFigures summary={summary} />}
      {sections.map((Section, index) => (
        <Section key={index} session={session} animalIds={animalIds} />
      ))}
      <ChipRow>
        <Chip
          label={t('weighingSessions.summary.weighed', { total: weighings.length })}
          isSelected={!isMissingShown}
          onPress={() => setIsMissingShown(false)}
        />
        {session.lotId !== null && (
          <Chip
            label={t('weighingSessions.summary.missing', { total: missingAnimals.length })}
            isSelected={isMissingShown}
            onPress={() => setIsMissingShown(true)}
          />
        )}
      </ChipRow>
    </>
  );

  return (
    <CardList<SummaryItem>
      items={isMissingShown ? missingAnimals : weighings}
      getKey={getAnimalId}
      renderItem={(item) => <SummaryRow item={item} />}
      header={header}
      empty={
        isMissingShown ? (
          <Notice tone="success" message={t('weighingSessions.summary.noneMissing')} />
        ) : (
          <EmptyView
            icon="scale"
            title={t('weighingSessions.summary.emptyTitle')}
            message={t('weighingSessions.summary.emptyMessage')}
          />
        )
      }
    />
  );
}
