import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { canPrintOnEarTag, EarTag, Text, Touchable } from '@/components/ui';
import { joinDetails } from '@/i18n';

import type { ReportColumn, ReportRow } from '../model';
import { type Figure, layOutRow } from '../model/rowLayout';

/** What fits in a third of a 360-point row, at the default font scale. */
const MAX_NARROW_TEXT_LENGTH = 12;
const MAX_NARROW_HEADER_LENGTH = 15;

const ROW_CLASS_NAME = 'min-h-14 justify-center gap-2 py-3';

/** Amounts always take half a row, so that they line up from one row to the next. */
function DetailGrid({ details }: { details: Figure[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isNarrow = details.every(
    ({ header, text, isMoney }) =>
      !isMoney &&
      text.length * fontScale <= MAX_NARROW_TEXT_LENGTH &&
      header.length * fontScale <= MAX_NARROW_HEADER_LENGTH,
  );
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {details.map(({ header, text, isNegative }) => (
        <View key={header} className={clsx('pr-1', isNarrow ? 'min-w-[33%]' : 'min-w-[50%]')}>
          <Text variant="caption" weight="regular" color="muted">
            {header}
          </Text>
          <Text variant="helper" weight="medium" color={isNegative ? 'danger' : 'primary'}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface ReportRowViewProps {
  columns: ReportColumn[];
  row: ReportRow;
  onPress?: () => void;
}

/** A table row as a phone shows it: who or what, its main figure, and the others below. */
export function ReportRowView({ columns, row, onPress }: ReportRowViewProps): ReactNode {
  const { tag, title, subtitle, figure, caption, details } = layOutRow(columns, row);
  const isTagInTitle = tag !== '' && !canPrintOnEarTag(tag);
  const secondLine = joinDetails(isTagInTitle && title, subtitle);

  const content = (
    <>
      <View className="flex-row items-center gap-3">
        {tag !== '' && <EarTag tag={tag} size="small" />}
        <View className="flex-1">
          <Text variant="bodyStrong">{isTagInTitle ? tag : title}</Text>
          {secondLine !== '' && (
            <Text variant="helper" color="secondary">
              {secondLine}
            </Text>
          )}
        </View>
        {figure && (
          <View className="items-end">
            <Text
              variant="bodyStrong"
              color={figure.isNegative ? 'danger' : 'primary'}
              aria-label={`${figure.header}: ${figure.text}`}
            >
              {figure.text}
            </Text>
            {caption !== '' && (
              <Text variant="caption" color="muted">
                {caption}
              </Text>
            )}
          </View>
        )}
      </View>
      {details.length > 0 && <DetailGrid details={details} />}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} className={ROW_CLASS_NAME}>
      {content}
    </Touchable>
  ) : (
    <View accessible className={ROW_CLASS_NAME}>
      {content}
    </View>
  );
}
