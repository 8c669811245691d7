import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyView, ScrollBody } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useCanEdit, useSyncNow } from '@/store';

import { RegistrationSheet } from './RegistrationSheet';

export function EmptyHerd(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const syncNow = useSyncNow();
  const canRegister = useCanEdit('herd');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <ScrollBody onRefresh={syncNow}>
      <EmptyView
        title={t('herd.empty.title')}
        message={t(canRegister ? 'herd.empty.message' : 'herd.empty.readOnlyMessage')}
      >
        {canRegister && (
          <>
            <Button
              icon="add"
              label={t('herd.empty.register')}
              onPress={() => navigation.navigate('AnimalForm')}
            />
            <Button
              variant="outline"
              icon="document-text-outline"
              label={t('herd.empty.import')}
              onPress={() => navigation.navigate('HerdImport')}
            />
            <Button
              variant="ghost"
              label={t('herd.empty.moreWays')}
              onPress={() => setIsSheetOpen(true)}
            />
          </>
        )}
      </EmptyView>
      <RegistrationSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </ScrollBody>
  );
}
