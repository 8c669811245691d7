import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { ForegroundColor, Tone } from '@/theme';

import { Touchable } from '../buttons/Touchable';
import { estimateTextWidthEm } from '../content/estimateTextWidth';
import { useFontScale } from '../content/fontScale';
import { Icon, type IconName } from '../content/Icon';
import { IconTile } from '../content/IconTile';
import { Text } from '../content/Text';
import { Checkbox } from '../controls/Checkbox';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-3';

const MIN_TEXT_WIDTH = 88;
/** The title's 16 points, less the margin by which `estimateTextWidthEm` overstates letters. */
const TITLE_WIDTH_PER_EM = 14.7;

/** When `trailing` would leave the text less than this, it moves below the text. */
function getMinTextWidth(title: string): number {
  const wordWidths = title.split(' ').map((word) => estimateTextWidthEm(word) * TITLE_WIDTH_PER_EM);
  return Math.max(MIN_TEXT_WIDTH, ...wordWidths);
}

export interface ListRowProps extends PropsWithChildren {
  title: string;
  titleColor?: ForegroundColor;
  subtitle?: string;
  subtitleColor?: ForegroundColor;
  icon?: IconName;
  iconTone?: Tone;
  /** Shown in place of the icon tile, such as an `EarTag`. */
  leading?: ReactNode;
  /** Shown in place of the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  /** When defined, the row is a checkbox. */
  isChecked?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
}

/** Has no horizontal padding: `RowGroup`, `CardList` and `Card` supply it. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'secondary',
  icon,
  iconTone,
  leading,
  trailing,
  isChecked,
  onPress,
  onLongPress,
  accessibilityLabel,
  testID,
  children,
}: ListRowProps): ReactNode {
  const fontScale = useFontScale();
  const isCheckbox = isChecked !== undefined;
  const content = (
    <>
      {isCheckbox && <Checkbox isChecked={isChecked} />}
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
        <View className="shrink grow" style={{ flexBasis: getMinTextWidth(title) * fontScale }}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="helper" color={subtitleColor}>
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {Boolean(trailing) && <View className="items-end gap-0.5">{trailing}</View>}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View testID={testID} className={ROW_CLASS_NAME}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
      testID={testID}
      className={ROW_CLASS_NAME}
    >
      {content}
      {trailing === undefined && !isCheckbox && (
        <Icon name="chevron-forward" size={20} color="muted" />
      )}
    </Touchable>
  );
}
