import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IntroCard,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionLabel,
  Text,
} from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';

import { canExportFarm } from '../canExportFarm';
import { useUnlockedFarm } from '../hooks/useUnlockedFarm';

const TOPICS = ['storage', 'access', 'location', 'voice'] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farm = useUnlockedFarm();

  return (
    <Screen>
      <ScreenHeader title={t('support.privacy.title')} />
      <ScrollBody>
        <IntroCard
          icon="shield-checkmark-outline"
          title={t('support.privacy.introTitle')}
          message={t('support.privacy.introMessage')}
        />
        <SectionLabel title={t('support.privacy.rights')} />
        <RowGroup>
          {farm && canExportFarm(farm.permissions) && (
            <ListRow
              icon="download-outline"
              title={t('support.export.title')}
              subtitle={t('support.export.description')}
              onPress={() => navigation.navigate('FarmExport')}
            />
          )}
          <ListRow
            icon="trash-outline"
            iconTone="error"
            title={t('support.deletion.title')}
            titleColor="danger"
            subtitle={t('support.deletion.description')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <SectionLabel title={t('support.privacy.usage')} />
        <RowGroup>
          {TOPICS.map((topic) => (
            <ListRow
              key={topic}
              title={t(`support.privacy.topics.${topic}.title`)}
              subtitle={t(`support.privacy.topics.${topic}.text`)}
            />
          ))}
        </RowGroup>
        <Text variant="helper" color="secondary">
          {t('support.privacy.rightsNote')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
