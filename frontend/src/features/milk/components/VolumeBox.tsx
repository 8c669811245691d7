import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

import { formatLitres } from '../labels';
import type { VolumeValues } from './VolumeField';

export function VolumeBox({ volumeLitres }: VolumeValues): ReactNode {
  const isEmpty = volumeLitres === null;
  return (
    <View
      className={clsx(
        'min-h-11 min-w-20 items-center justify-center rounded-control border px-2',
        isEmpty ? 'border-surface-outline' : 'border-brand-soft bg-brand-subtle',
      )}
    >
      <Text variant="bodyStrong" color={isEmpty ? 'muted' : 'success'} isTabular>
        {formatLitres(volumeLitres)}
      </Text>
    </View>
  );
}
