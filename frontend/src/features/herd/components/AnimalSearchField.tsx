import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/ui';

interface AnimalSearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function AnimalSearchField(props: AnimalSearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return <SearchField placeholder={t('herd.list.searchPlaceholder')} {...props} />;
}
