import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MetricValue, StatusPill, Text } from '@/components/ui';
import { formatEid, formatNumber } from '@/i18n';

import { useDeviceManager } from '../hooks/useDevices';
import { useScaleReading } from '../hooks/useScaleReading';

interface TestPanelProps {
  hint: string;
  accessory?: ReactNode;
  children: ReactNode;
}

function TestPanel({ hint, accessory, children }: TestPanelProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-0.5 rounded-control bg-brand-subtle p-3">
      <View className="min-h-6 flex-row items-center justify-between">
        <Text variant="overline" color="brand">
          {t('devices.test.title')}
        </Text>
        {accessory}
      </View>
      {children}
      <Text variant="helper" color="secondary">
        {hint}
      </Text>
    </View>
  );
}

export function EidTestReading(): ReactNode {
  const { t } = useTranslation();
  const manager = useDeviceManager();
  const [eid, setEid] = useState<string | null>(null);
  useEffect(() => manager.eids.subscribe(setEid), [manager]);
  return (
    <TestPanel hint={t('devices.test.rfidHint')}>
      <MetricValue value={formatEid(eid)} />
    </TestPanel>
  );
}

export function WeightTestReading(): ReactNode {
  const { t } = useTranslation();
  const reading = useScaleReading();
  const stability = reading && (
    <StatusPill
      tone={reading.stable ? 'success' : 'warning'}
      label={t(reading.stable ? 'devices.test.stable' : 'devices.test.unstable')}
    />
  );
  return (
    <TestPanel
      hint={t(reading ? 'devices.test.scaleHint' : 'devices.test.noWeightHint')}
      accessory={stability}
    >
      <MetricValue
        variant="display"
        value={formatNumber(reading?.kg)}
        unit={t('common.units.kg')}
      />
    </TestPanel>
  );
}
