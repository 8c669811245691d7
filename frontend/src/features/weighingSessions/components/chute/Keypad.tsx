import { clsx } from 'clsx';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable, useAnnouncement } from '@/components/ui';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import { usePlatformServices } from '@/platform/PlatformContext';

const BACKSPACE_KEY = 'backspace';

interface KeypadProps {
  text: string;
  onChangeText: Dispatch<SetStateAction<string>>;
  /** The key left of the zero. */
  separator: ',' | '/';
  /** A key is ignored when the text with it would not match. */
  pattern: RegExp;
  placeholder: string;
  unit?: string;
  caption: string;
  isInvalid?: boolean;
}

/** A display over keys that are large enough for gloves. */
export function Keypad({
  text,
  onChangeText,
  separator,
  pattern,
  placeholder,
  unit,
  caption,
  isInvalid,
}: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = usePlatformServices();
  const isTall = useIsTallScreen();
  useAnnouncement(text && `${text}. ${caption}`);
  const rows = [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    [separator, '0', BACKSPACE_KEY],
  ];

  function pressKey(key: string): void {
    haptics.vibrate('selection');
    onChangeText((previous) => {
      if (key === BACKSPACE_KEY) {
        return previous.slice(0, -1);
      }
      return pattern.test(previous + key) ? previous + key : previous;
    });
  }

  return (
    <View className="gap-2">
      <View
        className={clsx(
          'items-center rounded-card border-2 border-brand-primary px-3',
          isTall ? 'py-3' : 'py-1',
        )}
      >
        <View className="flex-row items-baseline gap-1.5">
          <Text
            variant="wordmark"
            color={text ? 'primary' : 'muted'}
            allowFontScaling={false}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {text || placeholder}
          </Text>
          {unit !== undefined && (
            <Text variant="heading" color="secondary">
              {unit}
            </Text>
          )}
        </View>
        <Text variant="label" color={isInvalid ? 'danger' : 'brand'} className="text-center">
          {caption}
        </Text>
      </View>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2">
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={key === BACKSPACE_KEY ? t('weighingSessions.keypad.backspace') : key}
              onPress={() => pressKey(key)}
              className="h-chute flex-1 items-center justify-center rounded-control border border-surface-border bg-surface-page"
            >
              {key === BACKSPACE_KEY ? (
                <Icon name="backspace-outline" size={30} color="primary" />
              ) : (
                <Text variant="display" weight="semibold" allowFontScaling={false}>
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
