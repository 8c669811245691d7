import { useNavigation } from '@react-navigation/native';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import type { LabeledAction } from '../buttons/useGuardedPress';
import type { IconName } from '../content/Icon';
import { Text } from '../content/Text';

/** The green area behind the status bar: a title bar, and `children` below it. */
export function HeaderSurface({
  titleBar,
  children,
}: PropsWithChildren<{ titleBar: ReactNode }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-brand-header pb-1" style={{ paddingTop: insets.top }}>
      {titleBar}
      {Children.toArray(children).length > 0 && (
        <View className="gap-3 px-4 pb-2.5 pt-1">{children}</View>
      )}
    </View>
  );
}

/** An action in the header: an icon when `icon` is given, and the label as text otherwise. */
export function HeaderAction({ icon, ...action }: LabeledAction & { icon?: IconName }): ReactNode {
  return icon ? (
    <IconButton icon={icon} color="inverse" {...action} />
  ) : (
    <Button variant="header" {...action} />
  );
}

interface TitleHeaderProps {
  title: string;
  caption?: string;
  actions?: ReactNode;
}

/** The header of a screen that has nowhere to go back to. */
export function TitleHeader({ title, caption, actions }: TitleHeaderProps): ReactNode {
  const titleBar = (
    <View className="min-h-14 flex-row items-center pb-2 pl-4 pr-1 pt-1">
      <View className="flex-1 pr-3">
        {caption !== undefined && (
          <Text variant="helper" color="inverseMuted" numberOfLines={1}>
            {caption}
          </Text>
        )}
        <Text role="heading" variant="title" color="inverse" numberOfLines={2}>
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
  return <HeaderSurface titleBar={titleBar} />;
}

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** `HeaderAction` elements. */
  actions?: ReactNode;
  backButton?: 'back' | 'close';
  /** Replaces the default, which leaves the screen. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  backButton = 'back',
  onBack,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const titleBar = (
    <View className="min-h-14 flex-row items-center px-1">
      <HeaderAction
        icon={backButton === 'back' ? 'arrow-back' : 'close'}
        label={t(`common.actions.${backButton}`)}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View className="flex-1 py-1 pr-2">
        <Text role="heading" variant="heading" color="inverse" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="inverseMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
  return <HeaderSurface titleBar={titleBar}>{children}</HeaderSurface>;
}
