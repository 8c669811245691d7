import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, HeaderAction, Text } from '@/components/ui';

import type { ReportDefinition } from '../model';

export function MethodAction({ texts }: Pick<ReportDefinition, 'texts'>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderAction
        icon="information-circle-outline"
        label={t('reports.method')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        title={t('reports.method')}
        subtitle={texts.title}
        onClose={() => setIsOpen(false)}
      >
        {texts.method.map((paragraph) => (
          <Text key={paragraph} color="secondary">
            {paragraph}
          </Text>
        ))}
      </BottomSheet>
    </>
  );
}
