import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, OptionSheet, Text, Touchable, useToast } from '@/components/ui';
import { openFarm, useAccount, useActiveFarm, useAppDispatch, useFarms } from '@/store';

import { useAppNavigation } from './routes';

/** The farm's name above `title`. Its touch target covers both lines. */
export function FarmSwitcher({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const { subscription } = useAccount();
  const activeFarm = useActiveFarm();
  const farms = useFarms();
  const [isOpen, setIsOpen] = useState(false);

  function openNewFarm(): void {
    navigation.navigate('NewFarm');
  }

  return (
    <View className="flex-1">
      <Touchable
        aria-label={t('farms.switchFrom', { name: activeFarm.name })}
        onPress={() => setIsOpen(true)}
        className="z-10 -mb-7 flex-row items-center gap-1 pb-7"
      >
        <Text variant="helper" color="inverseMuted" numberOfLines={1} className="shrink">
          {activeFarm.name}
        </Text>
        <Icon name="chevron-down" size={15} color="inverseMuted" />
      </Touchable>
      <Text role="heading" variant="title" color="inverse" numberOfLines={1} adjustsFontSizeToFit>
        {title}
      </Text>
      <OptionSheet
        isOpen={isOpen}
        title={t('farms.switch')}
        options={farms.map(({ id, name, city, state }) => ({
          value: id,
          label: name,
          description: t('farms.location', { city, state }),
          icon: 'barn',
        }))}
        value={activeFarm.id}
        onSelect={(farmId) => dispatch(openFarm(farmId)).catch(showError)}
        onClose={() => setIsOpen(false)}
        createAction={
          subscription.active ? { label: t('farms.newFarm'), onPress: openNewFarm } : undefined
        }
      />
    </View>
  );
}
