import { sortBy, uniq } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  Chip,
  ChipRow,
  ListRow,
  ListSkeleton,
  QueryErrorView,
} from '@/components/ui';
import type { TimelineEntry } from '@/features/herd/contributions';
import { useOpenLink } from '@/features/herd/hooks/useOpenLink';
import { formatDate, joinDetails } from '@/i18n';
import { useFarmScreens } from '@/navigation/useFarmScreens';
import { useContributions } from '@/registry/useContributions';
import { useActiveFarmId, useSyncNow } from '@/store';

import { useListAnimalTimelineQuery } from '../store/animalDetailApi';

const COLLAPSED_ENTRY_COUNT = 5;

function TimelineRow({ entry }: { entry: TimelineEntry }): ReactNode {
  const openLink = useOpenLink();
  const { link } = entry;
  const isLinkAllowed = useFarmScreens().some(({ name }) => name === link?.name);
  return (
    <ListRow
      icon={entry.icon}
      iconTone={entry.tone}
      title={entry.title}
      subtitle={joinDetails(formatDate(entry.date), entry.detail)}
      onPress={link && isLinkAllowed ? () => openLink(link) : undefined}
    />
  );
}

interface AnimalTimelineProps {
  animalId: string;
  header: ReactNode;
  footer: ReactNode;
}

/** The scrolling body of the animal detail. A source gets a chip once it has an entry. */
export function AnimalTimeline({ animalId, header, footer }: AnimalTimelineProps): ReactNode {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const sources = sortBy(useContributions('animalTimelineSources'), ['order']);
  const {
    currentData: entries = [],
    isLoading,
    error,
    refetch,
  } = useListAnimalTimelineQuery({
    farmId: useActiveFarmId(),
    animalId,
    tableNames: uniq(sources.flatMap((source) => source.tableNames)),
  });
  const [tappedLabel, setTappedLabel] = useState<string | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const labels = uniq(sources.map(({ label }) => label)).filter((label) =>
    entries.some((entry) => entry.sourceLabel === label),
  );
  const selectedLabel = labels.find((label) => label === tappedLabel) ?? null;
  const matches = entries.filter((entry) => !selectedLabel || entry.sourceLabel === selectedLabel);
  const shownEntries = isExpanded ? matches : matches.slice(0, COLLAPSED_ENTRY_COUNT);

  return (
    <CardList
      items={shownEntries}
      getKey={(entry) => entry.sourceLabel + entry.id}
      renderItem={(entry) => <TimelineRow entry={entry} />}
      onRefresh={syncNow}
      header={
        <>
          {header}
          {labels.length > 1 && (
            <ChipRow>
              {[null, ...labels].map((label) => (
                <Chip
                  key={label}
                  label={label ?? t('animalDetail.allEntries')}
                  isSelected={label === selectedLabel}
                  onPress={() => setTappedLabel(label)}
                />
              ))}
            </ChipRow>
          )}
          {isLoading && <ListSkeleton rowCount={3} isPadded={false} />}
          {error && <QueryErrorView error={error} onRetry={refetch} />}
        </>
      }
      footer={
        <>
          {shownEntries.length < matches.length && (
            <Button
              variant="ghost"
              icon="chevron-down"
              label={t('animalDetail.showAll', { count: matches.length })}
              onPress={() => setIsExpanded(true)}
              className="-my-2"
            />
          )}
          {footer}
        </>
      }
    />
  );
}
