import type { FlowTotals } from '@aboio/domain/finance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text, Touchable } from '@/components/ui';
import { formatCents, formatPercent, formatSigned, UNKNOWN_VALUE } from '@/i18n';

const INDENT_WIDTH = 16;
const MAX_INDENT_DEPTH = 4;

interface CostCentreRowProps {
  name: string;
  depth: number;
  totals: FlowTotals;
  farmExpenseCents: number;
  onPress: () => void;
}

export function CostCentreRow({
  name,
  depth,
  totals,
  farmExpenseCents,
  onPress,
}: CostCentreRowProps): ReactNode {
  const { t } = useTranslation();
  const { incomeCents, expenseCents } = totals;
  const isRoot = depth === 0;
  const amountVariant = isRoot ? 'bodyStrong' : 'helper';
  const expenseShare = expenseCents / farmExpenseCents;

  return (
    <Touchable onPress={onPress} className="min-h-touch justify-center gap-2 py-3">
      <View
        className="flex-row items-center gap-3"
        style={{ paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }}
      >
        <Text
          variant={isRoot ? 'bodyStrong' : 'body'}
          color={isRoot ? 'primary' : 'secondary'}
          className="flex-1"
        >
          {name}
        </Text>
        <View className="items-end">
          {incomeCents > 0 && (
            <Text variant={amountVariant} color="brand" isTabular>
              {formatSigned(incomeCents, formatCents)}
            </Text>
          )}
          {expenseCents > 0 && (
            <Text variant={amountVariant} isTabular>
              {formatCents(-expenseCents)}
            </Text>
          )}
          {incomeCents + expenseCents === 0 && <Text color="muted">{UNKNOWN_VALUE}</Text>}
        </View>
      </View>
      {isRoot && expenseCents > 0 && (
        <ProgressBar
          progress={expenseShare}
          accessibilityLabel={t('finance.costCentres.expenseShare', {
            percent: formatPercent(100 * expenseShare, 0),
          })}
        />
      )}
    </Touchable>
  );
}
