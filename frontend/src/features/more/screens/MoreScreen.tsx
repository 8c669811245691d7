import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup, Screen, ScrollBody, SectionLabel, Text } from '@/components/ui';
import { useSignOut } from '@/features/auth/hooks/useSignOut';
import { useAppNavigation } from '@/navigation/routes';
import { TabHeader } from '@/navigation/TabHeader';
import { usePlatformServices } from '@/platform/PlatformContext';
import type { MoreItem } from '@/registry/feature';
import { useContributions } from '@/registry/useContributions';
import { useFarmScreens } from '@/navigation/useFarmScreens';

import { AccountCard } from '../components/AccountCard';

function MoreSection({ section }: { section: MoreItem['section'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const routeNames = useFarmScreens().map((screen) => screen.name);
  const items = useContributions('moreItems').filter(
    (item) => item.section === section && routeNames.includes(item.routeName),
  );

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t(`more.sections.${section}`)} />
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.routeName}
            icon={item.icon}
            title={item.label}
            subtitle={item.description}
            onPress={() => navigation.dispatch(CommonActions.navigate(item.routeName))}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { config } = usePlatformServices();
  const signOut = useSignOut();

  return (
    <Screen>
      <TabHeader title={t('common.tabs.More')} />
      <ScrollBody>
        <AccountCard />
        <MoreSection section="farm" />
        <MoreSection section="device" />
        <MoreSection section="help" />
        <Button
          variant="dangerOutline"
          icon="log-out-outline"
          label={t('auth.signOut.action')}
          onPress={signOut}
          className="mt-3"
        />
        <Text variant="caption" color="secondary" className="text-center">
          {t('more.version', { version: config.version })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
