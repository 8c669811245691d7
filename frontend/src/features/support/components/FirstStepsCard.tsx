import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, ProgressBar, Text } from '@/components/ui';

import type { FirstStepState } from '../hooks/useFirstSteps';

interface FirstStepsCardProps {
  steps: FirstStepState[];
  onPress?: () => void;
}

export function FirstStepsCard({ steps, onPress }: FirstStepsCardProps): ReactNode {
  const { t } = useTranslation();
  const stepCount = steps.length;
  const doneCount = steps.filter((step) => step.isDone).length;
  const progressText = t('support.firstSteps.progress', { doneCount, stepCount });

  return (
    <Card variant="highlight" onPress={onPress} className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="overline" color="brand">
            {t('support.firstSteps.title')}
          </Text>
          <Text variant="metric">{progressText}</Text>
        </View>
        {onPress && <Icon name="chevron-forward" size={20} color="brand" />}
      </View>
      <ProgressBar progress={doneCount / stepCount} accessibilityLabel={progressText} />
    </Card>
  );
}
