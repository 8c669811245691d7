import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollBody,
  Text,
} from '@/components/ui';
import { formatDateTime } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { usePlatformServices } from '@/platform/PlatformContext';
import { useActiveFarm } from '@/store';

const DELIVERY_TONES = { sent: 'info', failed: 'warning', unavailable: 'warning' } as const;

export function IssuedInviteScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { systemLinks } = usePlatformServices();
  const farm = useActiveFarm();
  const { code, email, role, expiresAt, mailDelivery } = useRouteParams('IssuedInvite').invite;
  const dateTime = formatDateTime(expiresAt, farm.timeZone);

  return (
    <Screen>
      <ScreenHeader title={t('members.issued.title')} subtitle={farm.name} backButton="close" />
      <ScrollBody>
        <Card variant="highlight" className="items-center gap-1">
          <IconTile icon="ticket-outline" size={56} />
          <Text variant="overline" color="brand" className="mt-2">
            {t('members.issued.code')}
          </Text>
          <Text variant="title" selectable numberOfLines={1} adjustsFontSizeToFit>
            {code}
          </Text>
          <Text variant="helper" color="secondary" className="text-center">
            {t('members.issued.validity', { dateTime })}
          </Text>
        </Card>
        <RowGroup>
          <ListRow icon="mail-outline" title={email} subtitle={t(`common.roles.${role}`)} />
        </RowGroup>
        <Notice
          tone={DELIVERY_TONES[mailDelivery]}
          message={t(`members.issued.mailDelivery.${mailDelivery}`)}
        />
      </ScrollBody>
      <ActionBar>
        <Button
          icon="share-social-outline"
          label={t('members.issued.share')}
          onPress={() =>
            systemLinks.shareText(
              t('members.issued.shareText', { farmName: farm.name, code, dateTime }),
            )
          }
        />
        <Button
          variant="ghost"
          label={t('members.issued.finish')}
          onPress={() => navigation.goBack()}
        />
      </ActionBar>
    </Screen>
  );
}
