import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyView, ScrollBody } from '@/components/ui';
import { useSyncNow } from '@/store';

/** An action is left out for a member who may not take it. */
interface EmptyHerdProps {
  onRegister?: () => void;
  onImport?: () => void;
}

export function EmptyHerd({ onRegister, onImport }: EmptyHerdProps): ReactNode {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  return (
    <ScrollBody onRefresh={syncNow}>
      <EmptyView title={t('herd.empty.title')} message={t('herd.empty.message')}>
        {onRegister && <Button icon="add" label={t('herd.empty.register')} onPress={onRegister} />}
        {onImport && (
          <Button
            variant="outline"
            icon="document-text-outline"
            label={t('herd.empty.import')}
            onPress={onImport}
          />
        )}
      </EmptyView>
    </ScrollBody>
  );
}
