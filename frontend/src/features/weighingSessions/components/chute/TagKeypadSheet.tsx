import { skipToken } from '@reduxjs/toolkit/query/react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button } from '@/components/ui';
import { formatCategory } from '@/features/herd/labels';
import { useFindAnimalByTagQuery } from '@/features/herd/store/animalsApi';
import { joinDetails, translateError, UNKNOWN_VALUE } from '@/i18n';
import { useActiveFarmId } from '@/store';

import { Keypad } from './Keypad';

const TAG_PATTERN = /^\d[\d/]{0,14}$/;

interface TagKeypadSheetProps {
  onSelect: (animalId: string) => unknown;
  onSearch: () => void;
  onRegister: (tag: string) => void;
  onClose: () => void;
}

export function TagKeypadSheet({
  onSelect,
  onSearch,
  onRegister,
  onClose,
}: TagKeypadSheetProps): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const [tag, setTag] = useState('');
  const { currentData: animal, error } = useFindAnimalByTagQuery(tag ? { farmId, tag } : skipToken);
  const isUnknown = animal === null;

  function getCaption(): string {
    if (error) return translateError(error);
    if (animal)
      return joinDetails(
        formatCategory(animal.category, animal.sex),
        animal.breedName,
        animal.lotName,
      );
    return t(isUnknown ? 'weighingSessions.keypad.unknownTag' : 'weighingSessions.keypad.tagHint');
  }

  const footer = (
    <View className="flex-row gap-3">
      <Button
        size="large"
        variant="outline"
        icon="search-outline"
        label={t('common.actions.search')}
        onPress={onSearch}
      />
      {tag === '' ? (
        <Button
          size="large"
          variant="outline"
          className="flex-1"
          label={t('weighingSessions.keypad.noTag')}
          onPress={() => onRegister(tag)}
        />
      ) : (
        <Button
          size="large"
          className="flex-1"
          label={t(isUnknown ? 'weighingSessions.register.action' : 'common.actions.continue')}
          isDisabled={animal === undefined}
          onPress={() => (animal ? onSelect(animal.id) : onRegister(tag))}
        />
      )}
    </View>
  );

  return (
    <BottomSheet
      isOpen
      title={t('weighingSessions.keypad.tagTitle')}
      onClose={onClose}
      footer={footer}
    >
      <Keypad
        text={tag}
        onChangeText={setTag}
        separator="/"
        pattern={TAG_PATTERN}
        placeholder={UNKNOWN_VALUE}
        caption={getCaption()}
        isInvalid={isUnknown || Boolean(error)}
      />
    </BottomSheet>
  );
}
