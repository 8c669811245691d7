import { clsx } from 'clsx';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EarTag, Icon } from '@/components/ui';

const ROW_COUNT = 4;
const COLUMN_COUNT = 3;

/** A spreadsheet that turns into an ear tag. */
export function SheetIllustration(): ReactNode {
  return (
    <View
      aria-hidden
      className="max-h-60 grow flex-row items-center justify-center gap-4 rounded-card border border-brand-tint bg-brand-subtle py-3"
    >
      <View className="overflow-hidden rounded-control border border-brand-soft bg-surface-card">
        {range(ROW_COUNT).map((rowIndex) => (
          <View
            key={rowIndex}
            className={clsx(
              'flex-row gap-2.5 px-3 py-2',
              rowIndex === 0 ? 'bg-brand-primary' : 'border-t border-brand-tint',
            )}
          >
            {range(COLUMN_COUNT).map((columnIndex) => (
              <View
                key={columnIndex}
                className={clsx(
                  'h-1.5 w-7 rounded-full',
                  rowIndex === 0 ? 'bg-brand-tint' : 'bg-surface-outline',
                )}
              />
            ))}
          </View>
        ))}
      </View>
      <Icon name="arrow-forward" size={24} color="brand" />
      <EarTag tag="0071" size="large" />
    </View>
  );
}
