import type { CalendarDate } from '@aboio/domain/calendar';
import { calculateTradeValue, PRICE_UNITS, type TradeKind } from '@aboio/domain/finance';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ChoiceField,
  DateField,
  DecimalField,
  FormScreen,
  HeaderMetric,
  IntegerField,
  MetricRow,
  MoneyField,
  Notice,
  SectionLabel,
  TextField,
} from '@/components/ui';
import { AccountField } from '@/features/finance/components/fields/AccountField';
import { CounterpartyField } from '@/features/finance/components/fields/CounterpartyField';
import { formatSchedule } from '@/features/finance/labels';
import type { DraftSummary } from '@/features/movements/repositories/draftRepository';
import { formatCents, formatDate, formatKg, formatNumber, joinDetails } from '@/i18n';
import { useActiveFarm } from '@/store';

import { estimateTotalWeightKg, type TradeValues, tradeValuesSchema } from '../tradeValues';

const ERROR_FIELDS = {
  trade_weight_required: 'totalWeightKg',
  trade_weight_out_of_range: 'totalWeightKg',
  trade_yield_required: 'yieldPercent',
  trade_total_too_large: 'unitPriceCents',
  deduction_too_large: 'deductionCents',
  installment_below_one_cent: 'installmentCount',
  date_invalid: 'firstDueDate',
} as const;

interface TradeFormProps {
  subject: DraftSummary & { kind: TradeKind; date: CalendarDate; counterparty?: string | null };
  /** The values of the trade that is being edited. */
  storedValues?: TradeValues;
  /** An installment has a settlement, so the terms cannot change. */
  hasSettlement?: boolean;
  onSave: (values: TradeValues) => Promise<void>;
}

export function TradeForm({
  subject,
  storedValues,
  hasSettlement,
  onSave,
}: TradeFormProps): ReactNode {
  const { t } = useTranslation();
  const { carcassYieldPercent } = useActiveFarm();
  const { kind, date, headCount, weighedCount } = subject;
  const form = useForm({
    resolver: zodResolver(tradeValuesSchema),
    defaultValues: {
      priceUnit: kind === 'sale' ? 'arroba' : 'head',
      unitPriceCents: undefined,
      deductionCents: null,
      firstDueDate: date,
      installmentCount: 1,
      accountId: null,
      counterparty: subject.counterparty ?? null,
      gtaNumber: null,
      ...storedValues,
      totalWeightKg: storedValues?.totalWeightKg ?? estimateTotalWeightKg(subject),
      yieldPercent: storedValues?.yieldPercent ?? carcassYieldPercent,
    },
  });
  const { control } = form;
  const values = useWatch({ control, compute: (formValues) => formValues });
  const { priceUnit, totalWeightKg, firstDueDate, installmentCount } = values;
  const tradeValue = calculateTradeValue({
    ...values,
    headCount,
    deductionCents: values.deductionCents ?? 0,
  });
  const netCents = tradeValue?.netCents ?? 0;
  const isWeightEstimated = !storedValues && weighedCount > 0 && weighedCount < headCount;
  const quantity =
    tradeValue &&
    t(`trades.quantities.${priceUnit}`, { quantity: formatNumber(tradeValue.quantity, 2) });

  return (
    <FormScreen
      form={form}
      title={t(`trades.priceTitles.${kind}`)}
      subtitle={joinDetails(t('herd.animalCount', { count: headCount }), formatDate(date))}
      headerContent={
        <MetricRow>
          <HeaderMetric
            variant="display"
            label={joinDetails(t(`trades.totals.${kind}`), quantity)}
            value={formatCents(netCents > 0 ? netCents : null)}
          />
        </MetricRow>
      }
      submitLabel={t(`trades.form.save.${kind}`)}
      onSubmit={onSave}
      errorFields={ERROR_FIELDS}
    >
      {hasSettlement && <Notice tone="warning" message={t('trades.form.settled')} />}
      <ChoiceField
        control={control}
        name="priceUnit"
        label={t('trades.labels.priceUnit')}
        options={PRICE_UNITS.map((value) => ({ value, label: t(`trades.units.${value}`) }))}
      />
      <MoneyField
        control={control}
        name="unitPriceCents"
        label={t(`trades.unitPrices.${priceUnit}`)}
      />
      {priceUnit !== 'head' && (
        <View className="flex-row gap-3">
          <DecimalField
            control={control}
            name="totalWeightKg"
            label={t('trades.labels.totalWeight')}
            unit={t('common.units.kg')}
            hint={
              totalWeightKg
                ? t('trades.form.averageWeight', { weight: formatKg(totalWeightKg / headCount) })
                : undefined
            }
            className="flex-1"
          />
          {priceUnit === 'arroba' && (
            <DecimalField
              control={control}
              name="yieldPercent"
              label={t('trades.labels.yield')}
              unit="%"
              className="flex-1"
            />
          )}
        </View>
      )}
      {priceUnit !== 'head' && isWeightEstimated && (
        <Notice
          tone="warning"
          message={t('trades.form.estimatedWeight', { count: headCount - weighedCount })}
        />
      )}
      <MoneyField
        control={control}
        name="deductionCents"
        label={t('trades.labels.deductions')}
        hint={t(`trades.form.deductionsHints.${kind}`)}
        isOptional
      />
      <CounterpartyField
        control={control}
        name="counterparty"
        label={t(`trades.counterparties.${kind}`)}
        kind={kind === 'sale' ? 'receivable' : 'payable'}
        isTrade
      />
      <TextField
        control={control}
        name="gtaNumber"
        label={t('trades.labels.gta')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
        isNullable
      />
      <SectionLabel title={t('trades.form.payment')} />
      <DateField control={control} name="firstDueDate" label={t('finance.labels.firstDueDate')} />
      <IntegerField
        control={control}
        name="installmentCount"
        label={t('finance.entryForm.seriesLengths.installments')}
        hint={formatSchedule({
          seriesKind: 'installments',
          seriesLength: installmentCount,
          amountCents: netCents,
          dueDate: firstDueDate,
        })}
      />
      <AccountField
        control={control}
        name="accountId"
        label={t('finance.entry.expectedAccount')}
        isOptional
      />
    </FormScreen>
  );
}
