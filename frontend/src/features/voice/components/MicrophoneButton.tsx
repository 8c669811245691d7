import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon, type IconName, Touchable } from '@/components/ui';
import { colors } from '@/theme';

import type { VoicePhase } from '../services/VoiceLoop';

const PULSE_DURATION_MS = 900;
const PHASE_ICONS: Record<VoicePhase, IconName> = {
  paused: 'mic-off',
  listening: 'mic',
  processing: 'ellipsis-horizontal',
  speaking: 'volume-high',
};

function createRingStyle(diameter: number): ViewStyle {
  return {
    position: 'absolute',
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    backgroundColor: colors.surface.translucent,
  };
}

interface MicrophoneButtonProps {
  phase: VoicePhase;
  /** Of the outer ring. */
  diameter: number;
  onPress: () => void;
}

export function MicrophoneButton({ phase, diameter, onPress }: MicrophoneButtonProps): ReactNode {
  const { t } = useTranslation();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.6,
    transform: [{ scale: scale.get() }],
  }));
  const isPaused = phase === 'paused';
  const buttonDiameter = diameter * 0.6;

  useEffect(() => {
    scale.set(1);
    if (phase === 'listening') {
      scale.set(withRepeat(withTiming(0.88, { duration: PULSE_DURATION_MS }), -1, true));
    }
  }, [phase, scale]);

  return (
    <View className="items-center justify-center" style={{ width: diameter, height: diameter }}>
      {!isPaused && <Animated.View style={[createRingStyle(diameter), pulseStyle]} />}
      <View style={createRingStyle(diameter * 0.78)} />
      <Touchable
        aria-label={t(isPaused ? 'voice.resume' : 'voice.pause')}
        onPress={onPress}
        className={clsx(
          'items-center justify-center rounded-full',
          isPaused ? 'bg-surface-card' : 'bg-tag-fill',
        )}
        style={{ width: buttonDiameter, height: buttonDiameter }}
      >
        <Icon name={PHASE_ICONS[phase]} size={buttonDiameter * 0.46} color="success" />
      </Touchable>
    </View>
  );
}
