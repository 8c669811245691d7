import type { CalendarDate } from '@aboio/domain/calendar';
import { MILKING_SHIFTS, type MilkingShift } from '@aboio/domain/milk';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  CardList,
  Chip,
  ChipRow,
  EmptyView,
  NoResultsView,
  StatusPill,
} from '@/components/ui';
import { DateChip } from '@/features/breeding/components/DateChip';
import { FemaleRow } from '@/features/breeding/components/FemaleRow';
import { AnimalSearchField } from '@/features/herd/components/AnimalSearchField';
import { useAppNavigation } from '@/navigation/routes';
import { useCanRecordFieldWork } from '@/store';

import { useCowSearch } from '../hooks/useCowSearch';
import { formatDaysInMilk } from '../labels';
import type { MilkDay } from '../services/getMilkDay';
import type { MilkingCow } from '../services/listMilkingCows';
import { MilkingSheet } from './MilkingSheet';
import { TankRow } from './TankRow';
import { VolumeBox } from './VolumeBox';

interface CowRowProps {
  cow: MilkingCow;
  volumeLitres: number | null;
  onPress?: () => void;
}

function CowRow({ cow, volumeLitres, onPress }: CowRowProps): ReactNode {
  const { t } = useTranslation();
  const isInWithdrawal = cow.milkEndDate !== null;
  return (
    <FemaleRow
      female={cow}
      subtitle={formatDaysInMilk(cow.daysInMilk)}
      trailing={<VolumeBox volumeLitres={volumeLitres} />}
      onPress={onPress}
    >
      {isInWithdrawal && (
        <View className="mt-1">
          <StatusPill tone="error" label={t('milk.entry.discard')} />
        </View>
      )}
    </FemaleRow>
  );
}

export interface MilkingSelection {
  date: CalendarDate;
  shift: MilkingShift;
  /** The cow whose entry sheet is open. */
  cowId: string | null;
}

interface MilkingListProps {
  cows: MilkingCow[];
  day: MilkDay;
  selection: MilkingSelection;
  onSelect: (change: Partial<MilkingSelection>) => void;
}

export function MilkingList({ cows, day, selection, onSelect }: MilkingListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canRecord = useCanRecordFieldWork();
  const { date, shift, cowId } = selection;
  const { litresByCowId } = day.shifts[shift];
  const { matches, searchProps } = useCowSearch(cows);
  const cowIndex = matches.findIndex(({ id }) => id === cowId);
  const selectedCow = cows.find(({ id }) => id === cowId);
  const section = {
    title: t('milk.entry.cows'),
    detail: t('milk.entry.progress', {
      measuredCount: cows.filter(({ id }) => id in litresByCowId).length,
      cowCount: cows.length,
    }),
  };

  const header = (
    <>
      <ChipRow>
        <DateChip date={date} onChange={(newDate) => onSelect({ date: newDate })} />
        {MILKING_SHIFTS.map((value) => (
          <Chip
            key={value}
            label={t(`milk.shifts.${value}`)}
            isSelected={value === shift}
            onPress={() => onSelect({ shift: value })}
          />
        ))}
      </ChipRow>
      <TankRow date={date} volumeLitres={day.tankLitres} />
      {cows.length > 0 && <AnimalSearchField {...searchProps} />}
    </>
  );

  return (
    <>
      <CardList
        items={matches}
        getKey={({ id }) => id}
        getSection={() => section}
        renderItem={(cow) => (
          <CowRow
            cow={cow}
            volumeLitres={litresByCowId[cow.id] ?? null}
            onPress={canRecord ? () => onSelect({ cowId: cow.id }) : undefined}
          />
        )}
        header={header}
        empty={
          cows.length > 0 ? (
            <NoResultsView />
          ) : (
            <EmptyView
              icon="cow"
              title={t('milk.entry.emptyTitle')}
              message={t('milk.entry.emptyMessage')}
            >
              {canRecord && (
                <Button
                  icon="swap-horizontal"
                  label={t('milk.entry.moveCows')}
                  onPress={() => navigation.navigate('MovementForm')}
                />
              )}
            </EmptyView>
          )
        }
      />
      {selectedCow && (
        <MilkingSheet
          cow={selectedCow}
          nextCow={cowIndex < 0 ? undefined : matches[cowIndex + 1]}
          date={date}
          shift={shift}
          litresByCowId={litresByCowId}
          onSelectCow={(id) => onSelect({ cowId: id })}
        />
      )}
    </>
  );
}
