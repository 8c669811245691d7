import { isValidEid } from '@aboio/domain/herd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, NoResultsView } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useCanRecordFieldWork } from '@/store';

import type { AnimalFilter } from '../../repositories/animalListRepository';

interface NoAnimalsViewProps {
  filter: AnimalFilter;
  onChangeFilter: (filter: AnimalFilter) => void;
}

export function NoAnimalsView({ filter, onChangeFilter }: NoAnimalsViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canRegister = useCanRecordFieldWork();
  const { searchText = '', ...chipFilter } = filter;
  const hasChipFilter = Object.values(chipFilter).some(Boolean);
  // A chip that is scrolled out of view may hide the animal searched for, so the text is kept.
  const clearedFilter = hasChipFilter ? { searchText } : {};

  return (
    <NoResultsView
      title={t('herd.list.noResults')}
      message={hasChipFilter ? t('herd.list.noMatches') : undefined}
      onClear={hasChipFilter || searchText !== '' ? () => onChangeFilter(clearedFilter) : undefined}
    >
      {canRegister && isValidEid(searchText) && (
        <Button
          icon="add"
          label={t('herd.list.registerEid')}
          onPress={() => navigation.navigate('AnimalForm', { prefill: { eid: searchText } })}
        />
      )}
      {!filter.status && (
        <Button
          variant="outline"
          label={t('herd.list.includeInactive')}
          onPress={() => onChangeFilter({ ...filter, status: 'any' })}
        />
      )}
    </NoResultsView>
  );
}
