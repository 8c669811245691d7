import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, type Tone } from '@/theme';

import { useAnnouncement } from '../accessibility/useAnnouncement';
import { Touchable } from '../buttons/Touchable';
import { type LabeledAction, useGuardedPress } from '../buttons/useGuardedPress';
import type { IconName } from './Icon';
import { LineIcon } from './LineIcon';
import { Text } from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
}

function NoticeAction({ label, onPress, tone }: LabeledAction & { tone: Tone }): ReactNode {
  const { handlePress, isLocked } = useGuardedPress(onPress);
  return (
    <Touchable
      onPress={handlePress}
      disabled={isLocked}
      className="-mb-3 -mt-1.5 min-h-touch justify-center self-start py-3"
    >
      <Text variant="label" color={tone} className="underline">
        {label}
      </Text>
    </Touchable>
  );
}

export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps): ReactNode {
  useAnnouncement(tone === 'error' || tone === 'warning' ? (title ?? message) : undefined);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className="flex-row gap-3 rounded-control border px-3.5 py-3"
      style={{ backgroundColor: colors[tone].tint, borderColor: colors[tone].border }}
    >
      <LineIcon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={tone} />
      <View className="flex-1">
        {title !== undefined && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="helper" color={tone === 'info' ? 'secondary' : tone}>
          {message}
        </Text>
        {action && <NoticeAction tone={tone} {...action} />}
      </View>
    </View>
  );
}
