import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { t } from '@/i18n';
import { colors } from '@/theme';

import { estimateTextWidthEm } from './estimateTextWidth';
import { Icon } from './Icon';
import { Text } from './Text';

/** The outline of the tag in a 56 × 52 view box. */
const EAR_TAG_PATH =
  'M28 1c4 0 5.8 2.6 7 6.2 1.3 3.9 3.4 6 7.6 7.6l7.2 2.7c3.5 1.3 5.2 3.7 5.2 7.2V44c0 4.4-2.6 7-7 7H8c-4.4 0-7-2.6-7-7V24.7c0-3.5 1.7-5.9 5.2-7.2l7.2-2.7c4.2-1.6 6.3-3.7 7.6-7.6C22.2 3.6 24 1 28 1Z';

const MAX_PRINTED_TAG_WIDTH_EM = 4.35;
const WIDTHS = { small: 44, medium: 56, large: 84 };

/** When this is false the shape shows a cow, and the caller prints `tag` whole as its title. */
export function canPrintOnEarTag(tag: string): boolean {
  return tag.length > 0 && estimateTextWidthEm(tag) <= MAX_PRINTED_TAG_WIDTH_EM;
}

interface EarTagProps {
  tag: string;
  size?: keyof typeof WIDTHS;
}

export function EarTag({ tag, size = 'medium' }: EarTagProps): ReactNode {
  const width = WIDTHS[size];
  const height = (width * 52) / 56;
  const fontSize = Math.min(width * 0.3, (width * 0.86) / estimateTextWidthEm(tag));

  return (
    <View style={{ width, height }}>
      <Svg width={width} height={height} viewBox="0 0 56 52" aria-hidden>
        <Path d={EAR_TAG_PATH} fill={colors.tag.fill} stroke={colors.tag.outline} />
        <Circle cx={28} cy={9.5} r={2.7} fill={colors.tag.hole} />
      </Svg>
      <View className="absolute -inset-x-2 bottom-0 top-[34%] items-center justify-center">
        {canPrintOnEarTag(tag) ? (
          <Text
            aria-label={t('herd.tagTitle', { tag })}
            weight="extrabold"
            allowFontScaling={false}
            numberOfLines={1}
            style={{ fontSize, lineHeight: fontSize * 1.25, letterSpacing: -0.3 }}
          >
            {tag}
          </Text>
        ) : (
          <Icon name="cow" size={width * 0.42} color="primary" />
        )}
      </View>
    </View>
  );
}
