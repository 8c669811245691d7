import { READ_ONLY_DAY_COUNT } from '@aboio/domain/access';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  HeroMetric,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionLabel,
} from '@/components/ui';
import { canExportFarm } from '@/features/support/canExportFarm';
import { formatDate } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarm } from '@/store';

import { CheckSubscriptionBar } from '../components/CheckSubscriptionBar';
import { getExpiryDate } from '../getExpiryDate';

const RULES = [
  { name: 'team', icon: 'people-outline' },
  { name: 'grace', icon: 'time-outline' },
  { name: 'data', icon: 'shield-checkmark-outline' },
] as const;

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farm = useActiveFarm();
  const { name: farmName, access, permissions, role } = farm;
  const date = formatDate(getExpiryDate(farm));
  const exportAction = {
    label: t('support.export.title'),
    onPress: () => navigation.navigate('FarmExport'),
  };

  return (
    <Screen>
      <ScreenHeader title={t('subscription.title')} subtitle={farmName} />
      <ScrollBody>
        <HeroMetric
          label={t('subscription.status')}
          value={t(`subscription.levels.${access.level}`)}
          caption={t(
            access.level === 'full' ? 'subscription.validUntil' : 'subscription.expiredOn',
            { date },
          )}
        />
        {access.level === 'readOnly' && (
          <Notice
            tone="warning"
            title={t('subscription.remaining', { count: access.remainingDayCount })}
            message={t(role === 'owner' ? 'subscription.ownerAdvice' : 'subscription.memberAdvice')}
            action={canExportFarm(permissions) ? exportAction : undefined}
          />
        )}
        <SectionLabel title={t('subscription.rules.title')} />
        <RowGroup>
          {RULES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`subscription.rules.${name}`, { dayCount: READ_ONLY_DAY_COUNT })}
              subtitle={t(`subscription.rules.${name}Hint`)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
      <CheckSubscriptionBar />
    </Screen>
  );
}
