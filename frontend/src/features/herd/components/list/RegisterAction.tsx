import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingAction } from '@/components/ui';

import { RegistrationSheet } from '../RegistrationSheet';

export function RegisterAction(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FloatingAction label={t('herd.register.action')} onPress={() => setIsOpen(true)} />
      <RegistrationSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
