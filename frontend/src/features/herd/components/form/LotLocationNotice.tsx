import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useActiveFarmId } from '@/store';

import { formatPaddockName } from '../../labels';
import { useFindLotLocationQuery } from '../../store/placementApi';

interface LotLocationNoticeProps {
  lotId: string;
  /** The paddock that the form already has. */
  paddockId: string | null;
  onAccept: (paddockId: string) => void;
}

/** Offers the paddock that most of the lot is in, for animals that join the lot. */
export function LotLocationNotice({
  lotId,
  paddockId,
  onAccept,
}: LotLocationNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { currentData: location } = useFindLotLocationQuery({ farmId: useActiveFarmId(), lotId });
  if (!location || location.paddockId === paddockId) {
    return null;
  }
  const paddockName = formatPaddockName(location.paddockName);
  return (
    <Notice
      icon="fence"
      message={t('herd.form.lotLocation', { paddockName })}
      action={{
        label: t('herd.form.followLot', { paddockName }),
        onPress: () => onAccept(location.paddockId),
      }}
    />
  );
}
