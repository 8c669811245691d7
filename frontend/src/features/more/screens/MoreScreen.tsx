import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollBody, SectionLabel, Text } from '@/components/ui';
import { SignOutButton } from '@/features/auth/components/SignOutButton';
import { TabHeader } from '@/navigation/TabHeader';
import { usePlatformServices } from '@/platform/PlatformContext';
import type { MoreItem } from '@/registry/feature';
import { useContributions } from '@/registry/useContributions';
import { useFarmScreens } from '@/navigation/useFarmScreens';

import { AccountCard } from '../components/AccountCard';
import { MoreItemGroup } from '../components/MoreItemGroup';

function MoreSection({ section }: { section: MoreItem['section'] }): ReactNode {
  const { t } = useTranslation();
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
      <MoreItemGroup items={items} />
    </>
  );
}

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { config } = usePlatformServices();

  return (
    <Screen>
      <TabHeader title={t('common.tabs.More')} />
      <ScrollBody>
        <AccountCard />
        <MoreSection section="farm" />
        <MoreSection section="device" />
        <MoreSection section="help" />
        <SignOutButton />
        <Text variant="caption" color="secondary" className="text-center">
          {t('more.version', { version: config.version })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
