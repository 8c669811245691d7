import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { canPrintOnEarTag, EarTag, ListRow, Text, Touchable, useFontScale } from '@/components/ui';
import { joinDetails } from '@/i18n';

import type { ReportColumn, ReportRow } from '../model';
import { type Figure, layOutRow } from '../model/rowLayout';

/** What fits in a third of a 360-point row, at the default font scale. */
const MAX_NARROW_TEXT_LENGTH = 12;
const MAX_NARROW_HEADER_LENGTH = 14;

/** Amounts always take half a row, so that they line up from one row to the next. */
function DetailGrid({ details }: { details: Figure[] }): ReactNode {
  const fontScale = useFontScale();
  const isNarrow = details.every(
    ({ header, text, isMoney }) =>
      !isMoney &&
      text.length * fontScale <= MAX_NARROW_TEXT_LENGTH &&
      header.length * fontScale <= MAX_NARROW_HEADER_LENGTH,
  );
  return (
    <View className="-mt-1 flex-row flex-wrap gap-y-2 pb-3">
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

function MainFigure({ figure, caption }: { figure: Figure; caption: string }): ReactNode {
  return (
    <>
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
    </>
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

  const content = (
    <>
      <ListRow
        leading={tag !== '' && <EarTag tag={tag} size="small" />}
        title={isTagInTitle ? tag : title}
        subtitle={joinDetails(isTagInTitle && title, subtitle)}
        trailing={figure && <MainFigure figure={figure} caption={caption} />}
      />
      {details.length > 0 && <DetailGrid details={details} />}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress}>{content}</Touchable>
  ) : (
    <View accessible>{content}</View>
  );
}
