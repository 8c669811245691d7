import { DEVICE_PROTOCOLS, type DeviceProtocol, getDeviceType } from '@aboio/domain/devices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui';

const SCALE_PROTOCOLS = DEVICE_PROTOCOLS.filter((protocol) => getDeviceType(protocol) === 'scale');

interface ProtocolSheetProps {
  isOpen: boolean;
  value?: DeviceProtocol;
  onSelect: (protocol: DeviceProtocol) => void;
  onClose: () => void;
}

export function ProtocolSheet(props: ProtocolSheetProps): ReactNode {
  const { t } = useTranslation();
  const options = SCALE_PROTOCOLS.map((protocol) => ({
    value: protocol,
    label: t(`devices.protocols.${protocol}.name`),
    description: t(`devices.protocols.${protocol}.description`),
  }));
  return <OptionSheet title={t('devices.scaleModel')} options={options} {...props} />;
}
