import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';

import { BrandMark } from '@/components/brand/BrandMark';
import { Text } from '@/components/ui';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import { colors } from '@/theme';

export function SignInHero({ tagline }: { tagline: string }): ReactNode {
  const { t } = useTranslation();
  const { width } = useSafeAreaFrame();
  const isTall = useIsTallScreen();

  return (
    <View className="grow justify-end bg-brand-header">
      <View className={isTall ? 'gap-3 px-6 pt-10' : 'flex-row items-center gap-3 px-6 pt-5'}>
        <BrandMark size={isTall ? 76 : 52} />
        <Text role="heading" variant="wordmark" color="inverse">
          {t('common.appName')}
        </Text>
      </View>
      <Text
        variant={isTall ? 'heading' : 'body'}
        weight="regular"
        color="inverseMuted"
        className="px-6 pt-1"
      >
        {tagline}
      </Text>
      <View aria-hidden className="-mb-px">
        <Svg width={width} height={(width * 100) / 390} viewBox="0 0 390 100">
          <Path d="M0 44C60 6 130 2 200 30s130 40 190 4v66H0Z" fill={colors.brand.primary} />
          <Circle cx={310} cy={36} r={30} fill={colors.tag.fill} />
          <Path d="M0 64c120-22 260-18 390 2v34H0Z" fill={colors.brand.light} />
          <Path d="M0 94c130-24 260-26 390-6v14H0Z" fill={colors.surface.page} />
        </Svg>
      </View>
    </View>
  );
}
