import { normalizeText } from '@aboio/domain/text';
import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import type { LabeledAction } from '../buttons/useGuardedPress';
import { Icon, type IconName } from '../content/Icon';
import { IconTile } from '../content/IconTile';
import { Text } from '../content/Text';
import { SearchField } from '../controls/SearchField';
import { NoResultsView } from '../states/StateViews';
import { BottomSheet, type SheetProps } from './BottomSheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 10;

export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionListProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
}

type OptionRowProps<Value extends OptionValue> = Omit<OptionListProps<Value>, 'options'> & {
  option: Option<Value>;
};

function OptionRow<Value extends OptionValue>({
  option,
  value,
  onSelect,
}: OptionRowProps<Value>): ReactNode {
  const isSelected = option.value === value;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={option.label}
      accessibilityHint={option.description}
      onPress={() => onSelect(option.value)}
      className={clsx(
        'mx-2 min-h-14 flex-row items-center gap-3 rounded-control px-3 py-2',
        isSelected && 'bg-brand-subtle',
      )}
    >
      {option.icon && <IconTile icon={option.icon} />}
      <View className="flex-1">
        <Text
          variant="bodyStrong"
          weight={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'success' : 'primary'}
        >
          {option.label}
        </Text>
        {Boolean(option.description) && (
          <Text variant="helper" color="secondary">
            {option.description}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="checkmark-circle" size={24} color="brand" />}
    </Touchable>
  );
}

function ShortOptionList<Value extends OptionValue>({
  options,
  ...rowProps
}: OptionListProps<Value>): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false}>
      {options.map((option) => (
        <OptionRow key={String(option.value)} option={option} {...rowProps} />
      ))}
    </ScrollView>
  );
}

function SearchableOptionList<Value extends OptionValue>({
  options,
  ...rowProps
}: OptionListProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchKey = normalizeText(searchText);

  return (
    <View className="h-[520px] shrink">
      <View className="px-5 pb-2 pt-1">
        <SearchField
          placeholder={t('common.actions.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlashList
        data={options.filter((option) => normalizeText(option.label).includes(searchKey))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => <OptionRow option={item} {...rowProps} />}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<NoResultsView />}
      />
    </View>
  );
}

interface OptionSheetProps<Value extends OptionValue> extends SheetProps, OptionListProps<Value> {
  /** A button below the options, such as "Novo lote". */
  createAction?: LabeledAction;
  /** Replaces the button of `createAction`. */
  footer?: ReactNode;
}

/** Picks one option and closes. A long list is virtualized and gets a search field. */
export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onSelect,
  createAction,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const OptionList =
    options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH ? SearchableOptionList : ShortOptionList;

  function handleSelect(selectedValue: Value): void {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  const createButton = createAction && (
    <Button
      variant="outline"
      icon="add"
      label={createAction.label}
      onPress={() => {
        sheetProps.onClose();
        return createAction.onPress();
      }}
    />
  );

  return (
    <BottomSheet isScrollable={false} footer={createButton} {...sheetProps}>
      {options.length === 0 && (
        <Text color="secondary" className="px-5 py-4">
          {t('common.form.noOptions')}
        </Text>
      )}
      <OptionList options={options} value={value} onSelect={handleSelect} />
    </BottomSheet>
  );
}
