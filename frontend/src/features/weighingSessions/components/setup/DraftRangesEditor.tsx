import { MAX_DRAFT_RANGE_COUNT, type SessionSettings } from '@aboio/domain/weighingSessions';
import type { ReactNode } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, DecimalField, IconButton, RowGroup, SwitchRow } from '@/components/ui';
import { NameSelectField } from '@/features/herd/components/pickers/NameSelectField';

const LIGHTEST_RANGE = { minKg: 0, lotId: null };
/** NaN shows as an empty field, which the schema rejects until it is filled. */
const BLANK_RANGE = { minKg: NaN, lotId: null };

export function DraftRangesEditor({ control }: { control: Control<SessionSettings> }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'draftRanges' });

  function renderLotField(index: number, label: string): ReactNode {
    return (
      <NameSelectField
        control={control}
        name={`draftRanges.${index}.lotId`}
        tableName="lots"
        label={label}
        noneLabel={t('weighingSessions.draft.sameLot')}
        isOptional
      />
    );
  }

  return (
    <RowGroup>
      <SwitchRow
        label={t('weighingSessions.setup.draft')}
        hint={t('weighingSessions.setup.draftHint')}
        value={fields.length > 0}
        onChange={(isEnabled) => replace(isEnabled ? [LIGHTEST_RANGE, BLANK_RANGE] : [])}
      />
      {fields.map(({ id }, index) => (
        <View key={id} className="gap-3 py-4">
          {index > 0 && (
            <View className="flex-row items-start">
              <DecimalField
                control={control}
                name={`draftRanges.${index}.minKg`}
                label={t('weighingSessions.setup.rangeStart', { number: index + 1 })}
                unit={t('common.units.kg')}
                className="flex-1"
              />
              {fields.length > 2 && (
                <View className="-mr-3 mt-7">
                  <IconButton
                    icon="trash-outline"
                    color="secondary"
                    label={t('weighingSessions.setup.removeRange', { number: index + 1 })}
                    onPress={() => remove(index)}
                  />
                </View>
              )}
            </View>
          )}
          {renderLotField(
            index,
            index === 0
              ? t('weighingSessions.setup.lightestDestination')
              : t('weighingSessions.setup.rangeDestination', { number: index + 1 }),
          )}
        </View>
      ))}
      {fields.length > 0 && fields.length < MAX_DRAFT_RANGE_COUNT && (
        <Button
          variant="ghost"
          icon="add"
          label={t('weighingSessions.setup.addRange')}
          onPress={() => append(BLANK_RANGE)}
        />
      )}
    </RowGroup>
  );
}
