import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  canPrintOnEarTag,
  Card,
  EarTag,
  IconButton,
  IconTile,
  Text,
  useAnnouncement,
} from '@/components/ui';
import { DEVICE_ICONS } from '@/features/devices/components/deviceIcons';
import { formatCategory } from '@/features/herd/labels';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import { formatEid, formatKg, formatRelativeDate, joinDetails, t } from '@/i18n';

import { formatChuteAnimal } from '../../labels';
import type { ChuteAnimal } from '../../repositories/chuteRepository';

/** Returns the card's title, then its other lines. */
function describeAnimal(animal: ChuteAnimal | null, sessionLotId: string | null): string[] {
  if (!animal) {
    return [t('weighingSessions.chute.nextAnimal'), t('weighingSessions.chute.nextAnimalHint')];
  }
  const { record, previousWeight, date } = animal;
  if (!record) {
    return [t('weighingSessions.warnings.unknownEid.title'), formatEid(animal.id)];
  }
  const identity = joinDetails(!canPrintOnEarTag(record.tag) && record.tag, record.name);
  return [
    identity || joinDetails(formatCategory(record.category, record.sex), record.breedName),
    previousWeight
      ? t('weighingSessions.chute.lastWeight', {
          weight: formatKg(previousWeight.weightKg),
        })
      : t('weighingSessions.chute.noEarlierWeight'),
    joinDetails(
      previousWeight && formatRelativeDate(previousWeight.date, date),
      record.lotId !== sessionLotId && record.lotName,
    ),
  ].filter(Boolean);
}

function AnimalPicture({ animal }: { animal: ChuteAnimal | null }): ReactNode {
  const isTall = useIsTallScreen();
  if (animal?.record) {
    return <EarTag tag={animal.record.tag} size={isTall ? 'large' : 'medium'} />;
  }
  return (
    <IconTile
      icon={animal ? 'help' : DEVICE_ICONS.rfid}
      tone={animal ? 'warning' : 'success'}
      size={isTall ? 78 : 56}
    />
  );
}

interface AnimalCardProps {
  animal: ChuteAnimal | null;
  sessionLotId: string | null;
  onPress?: () => void;
  onDiscard?: () => unknown;
}

export function AnimalCard({
  animal,
  sessionLotId,
  onPress,
  onDiscard,
}: AnimalCardProps): ReactNode {
  const isTall = useIsTallScreen();
  const [title, ...lines] = describeAnimal(animal, sessionLotId);
  useAnnouncement(animal ? formatChuteAnimal(animal) : undefined);
  return (
    <Card
      testID="chute-animal"
      onPress={onPress}
      className={clsx('flex-row items-center gap-4', !isTall && 'py-2')}
    >
      <AnimalPicture animal={animal} />
      <View className="flex-1">
        <Text variant="heading">{title}</Text>
        {lines.map((line) => (
          <Text key={line} variant="helper" color="secondary">
            {line}
          </Text>
        ))}
      </View>
      {onDiscard && (
        <View className="-mx-3">
          <IconButton
            icon="close"
            color="muted"
            label={t('weighingSessions.chute.discard')}
            onPress={onDiscard}
          />
        </View>
      )}
    </Card>
  );
}
