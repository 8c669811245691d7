import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionLabel, ShortcutTile, useToast } from '@/components/ui';
import { usePlatformServices } from '@/platform/PlatformContext';

/** Needs no session and no navigator. `children` are further tiles of the row. */
export function SupportContacts({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactNode {
  const { t } = useTranslation();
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

  if (!supportWhatsApp && !supportEmail && !children) {
    return null;
  }
  return (
    <>
      {title !== undefined && <SectionLabel title={title} />}
      <View className="flex-row gap-2">
        {supportWhatsApp ? (
          <ShortcutTile
            icon="logo-whatsapp"
            label={t('support.contact.whatsApp')}
            onPress={() =>
              openContact(
                `https://wa.me/${supportWhatsApp}?text=${greeting}`,
                `+${supportWhatsApp}`,
              )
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
        {children}
      </View>
    </>
  );
}
