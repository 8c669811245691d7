import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import { translateError } from '@/i18n';
import { usePlatformServices } from '@/platform/PlatformContext';

import { Button } from '../buttons/Button';
import type { PressHandler } from '../buttons/useGuardedPress';
import { useFontScale } from '../content/fontScale';
import type { IconName } from '../content/Icon';
import { IconTile } from '../content/IconTile';
import { Text } from '../content/Text';
import { PastureIllustration } from './PastureIllustration';

const ICON_TILE_SIZE = 72;
/** In points at the default font size. On a shorter screen the actions need the room. */
const MIN_ILLUSTRATED_HEIGHT = 540;

function useHasRoomForPicture(): boolean {
  return useSafeAreaFrame().height / useFontScale() >= MIN_ILLUSTRATED_HEIGHT;
}

interface MessageProps extends PropsWithChildren {
  title: string;
  message?: string;
}

interface StateViewProps extends MessageProps {
  picture: ReactNode;
  titleVariant?: 'title' | 'heading';
}

/** A centered picture and message. `children` are its buttons. */
export function StateView({
  picture,
  title,
  titleVariant = 'heading',
  message,
  children,
}: StateViewProps): ReactNode {
  return (
    <View className="grow items-center justify-center px-4 py-2">
      {picture}
      <Text role="heading" variant={titleVariant} className="mt-3 text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondary" className="mt-2 text-center">
          {message}
        </Text>
      )}
      <View className="mt-5 gap-3 self-stretch">{children}</View>
    </View>
  );
}

/** Goes in a `ScrollBody` or in the `empty` prop of a list. `children` are the next actions. */
export function EmptyView({
  icon,
  ...messageProps
}: MessageProps & { icon?: IconName }): ReactNode {
  const isTall = useIsTallScreen();
  const hasPicture = useHasRoomForPicture();
  return (
    <StateView
      picture={hasPicture && <PastureIllustration width={isTall ? 260 : 160} icon={icon} />}
      titleVariant={isTall ? 'title' : 'heading'}
      {...messageProps}
    />
  );
}

export function NoResultsView({
  title,
  message,
  onClear,
  children,
}: Partial<MessageProps> & { onClear?: () => void }): ReactNode {
  const { t } = useTranslation();
  const hasPicture = useHasRoomForPicture();
  return (
    <View className={clsx('grow', hasPicture && 'pt-8')}>
      <StateView
        picture={hasPicture && <IconTile icon="search-outline" size={ICON_TILE_SIZE} />}
        title={title ?? t('common.states.noResultsTitle')}
        message={message ?? t('common.states.noResultsMessage')}
      >
        {children}
        {onClear && (
          <Button variant="outline" label={t('common.actions.clearFilters')} onPress={onClear} />
        )}
      </StateView>
    </View>
  );
}

export function QueryErrorView({
  error,
  onRetry,
}: {
  error?: unknown;
  onRetry: PressHandler;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      picture={<IconTile icon="alert-circle-outline" tone="error" size={ICON_TILE_SIZE} />}
      title={t('common.states.errorTitle')}
      message={translateError(error)}
    >
      <Button
        variant="outline"
        icon="refresh"
        label={t('common.actions.retry')}
        onPress={onRetry}
      />
    </StateView>
  );
}

/** For a denied system permission. `children` offer a way to continue without it. */
export function PermissionDeniedView({
  icon = 'lock-closed-outline',
  children,
  ...messageProps
}: MessageProps & { icon?: IconName }): ReactNode {
  const { t } = useTranslation();
  const { systemLinks } = usePlatformServices();
  return (
    <StateView
      picture={<IconTile icon={icon} tone="warning" size={ICON_TILE_SIZE} />}
      {...messageProps}
    >
      <Button
        icon="settings-outline"
        label={t('common.actions.openSettings')}
        onPress={() => systemLinks.openSettings()}
      />
      {children}
    </StateView>
  );
}
