import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShortcutTile, useToast } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { usePlatformServices } from '@/platform/PlatformContext';

export function ContactRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const { config, systemLinks } = usePlatformServices();
  const { supportWhatsApp, supportEmail, version } = config;
  const greeting = encodeURIComponent(t('support.contact.greeting', { version }));
  const subject = encodeURIComponent(t('support.contact.subject', { version }));

  function openContact(url: string, address: string): void {
    systemLinks
      .openUrl(url)
      .catch(() =>
        showToast({ tone: 'error', message: t('support.contact.failure', { address }) }),
      );
  }

  return (
    <View className="flex-row gap-2">
      {supportWhatsApp ? (
        <ShortcutTile
          icon="logo-whatsapp"
          label={t('support.contact.whatsApp')}
          onPress={() =>
            openContact(`https://wa.me/${supportWhatsApp}?text=${greeting}`, `+${supportWhatsApp}`)
          }
        />
      ) : null}
      {supportEmail ? (
        <ShortcutTile
          icon="mail-outline"
          label={t('support.contact.email')}
          onPress={() => openContact(`mailto:${supportEmail}?subject=${subject}`, supportEmail)}
        />
      ) : null}
      <ShortcutTile
        icon="pulse-outline"
        label={t('support.diagnostics.title')}
        onPress={() => navigation.navigate('Diagnostics')}
      />
    </View>
  );
}
