import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, RowGroup, SectionLabel, Text } from '@/components/ui';
import { formatCount, joinDetails } from '@/i18n';
import { useActiveFarmId } from '@/store';

import type { ConflictDescription, ConflictList } from '../services/describeConflicts';
import { useDismissConflictsMutation } from '../store/syncApi';
import { ChangeRow } from './ChangeRow';

function ConflictValue({
  value,
  author,
  isKept,
}: {
  value: string;
  author: string;
  isKept: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const outcome = t(isKept ? 'sync.conflicts.kept' : 'sync.conflicts.discarded');
  const color = isKept ? 'success' : 'secondary';
  return (
    <View
      role="group"
      aria-label={outcome}
      className={clsx(
        'flex-row gap-2 rounded-control px-3 py-2.5',
        isKept ? 'bg-brand-subtle' : 'bg-neutral-tint',
      )}
    >
      <Icon name={isKept ? 'checkmark-circle' : 'close-circle-outline'} size={18} color={color} />
      <View className="flex-1">
        <Text variant="caption" color={color}>
          {joinDetails(outcome, author)}
        </Text>
        <Text selectable>{value}</Text>
      </View>
    </View>
  );
}

function ConflictCard({
  conflict,
  onDismiss,
}: {
  conflict: ConflictDescription;
  onDismiss: () => Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ChangeRow description={conflict} changedAt={conflict.createdAt} tone="warning" />
      <View className="gap-3 pb-4 pt-3">
        <Text variant="helper" color="secondary">
          {t(`sync.conflicts.${conflict.kind}`, { author: conflict.keptAuthor })}
        </Text>
        {conflict.fields.map((field, index) => (
          <View key={index} className="gap-1.5">
            <Text variant="label">{field.label}</Text>
            {field.keptValue !== null && (
              <ConflictValue isKept value={field.keptValue} author={conflict.keptAuthor} />
            )}
            <ConflictValue
              isKept={false}
              value={field.discardedValue}
              author={conflict.discardedAuthor}
            />
          </View>
        ))}
        <Button variant="outline" label={t('sync.conflicts.dismiss')} onPress={onDismiss} />
      </View>
    </RowGroup>
  );
}

export function ConflictSection({ conflictIds, descriptions }: ConflictList): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const [dismissConflicts] = useDismissConflictsMutation();

  if (conflictIds.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('sync.conflicts.title')} detail={formatCount(conflictIds.length)} />
      {descriptions.map((conflict) => (
        <ConflictCard
          key={conflict.id}
          conflict={conflict}
          onDismiss={() => dismissConflicts({ farmId, conflictIds: [conflict.id] }).unwrap()}
        />
      ))}
      {conflictIds.length > 1 && (
        <Button
          variant="ghost"
          label={t('sync.conflicts.dismissAll')}
          onPress={() => dismissConflicts({ farmId, conflictIds }).unwrap()}
        />
      )}
    </>
  );
}
