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
  const { searchText = '' } = filter;

  return (
    <NoResultsView
      title={t('herd.list.noResults')}
      message={searchText === '' ? t('herd.list.noMatches') : undefined}
      onClear={Object.values(filter).some(Boolean) ? () => onChangeFilter({}) : undefined}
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
