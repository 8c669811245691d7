import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  DetailRow,
  IntroCard,
  Notice,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components/ui';
import { formatHectares, formatPercent } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarm } from '@/store';

import { formatTimeZone } from '../formatTimeZone';

export function FarmDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farm = useActiveFarm();
  const isOwner = farm.role === 'owner';
  const isEditable = isOwner && farm.access.level === 'full';

  return (
    <Screen>
      <ScreenHeader title={t('farms.settings.title')} />
      <ScrollBody>
        <IntroCard
          icon="barn"
          title={farm.name}
          message={t('farms.location', { city: farm.city, state: farm.state })}
        />
        <RowGroup>
          <DetailRow label={t('farms.form.area')} value={formatHectares(farm.areaHa)} />
          <DetailRow label={t('farms.settings.timeZone')} value={formatTimeZone(farm.timeZone)} />
          <DetailRow
            label={t('farms.settings.carcassYield')}
            value={formatPercent(farm.carcassYieldPercent)}
          />
          <DetailRow label={t('farms.settings.role')} value={t(`common.roles.${farm.role}`)} />
        </RowGroup>
        {!isEditable && (
          <Notice
            message={t(
              isOwner ? 'common.errors.subscription_read_only' : 'farms.settings.ownerOnly',
            )}
          />
        )}
      </ScrollBody>
      {isEditable && (
        <ActionBar>
          <Button
            icon="create-outline"
            label={t('farms.settings.edit')}
            onPress={() => navigation.navigate('FarmSettings')}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
