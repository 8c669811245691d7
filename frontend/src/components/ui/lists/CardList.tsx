import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '@/theme';

import { SectionLabel, type SectionLabelProps } from '../content/SectionLabel';
import { KeyboardSpacer } from '../layout/KeyboardSpacer';
import { ScrollToTopOnTabPress } from '../layout/ScrollToTopOnTabPress';
import { type ScrollOptions, useScrollProps } from '../layout/useScrollProps';
import { Divider } from './RowGroup';

interface CardListProps<Item> extends ScrollOptions {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Consecutive items with the same section title share a card under that label. */
  getSection?: (item: Item) => SectionLabelProps;
  /** Scrolls with the list. Its children are 12 points apart. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown below the header when there are no items. */
  empty?: ReactElement;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
}

/** A virtualized list drawn as outlined cards. It is the scrolling body of its screen. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  getSection,
  header,
  footer,
  empty,
  onEndReached,
  isLoadingMore,
  ...scrollOptions
}: CardListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollProps = useScrollProps(scrollOptions);

  function isInSameCard(item: Item, neighbor: Item | undefined): boolean {
    return neighbor !== undefined && getSection?.(neighbor).title === getSection?.(item).title;
  }

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const isFirst = !isInSameCard(item, items[index - 1]);
    const isLast = !isInSameCard(item, items[index + 1]);
    return (
      <>
        {isFirst && getSection && (
          <View className={clsx('pb-3', index > 0 && 'pt-3')}>
            <SectionLabel {...getSection(item)} />
          </View>
        )}
        <View
          className={clsx(
            'border-x border-surface-border bg-surface-card px-4',
            isFirst && 'rounded-t-card border-t',
            isLast && 'rounded-b-card border-b',
          )}
        >
          {renderItem(item, index)}
          {!isLast && <Divider />}
        </View>
      </>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      // The default anchors the first visible row, which hides a record just added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={
        <View className="gap-3 pt-3">
          {isLoadingMore && (
            <ActivityIndicator
              accessibilityLabel={t('common.states.loading')}
              color={colors.brand.primary}
            />
          )}
          {footer}
          <KeyboardSpacer />
          <ScrollToTopOnTabPress scrollRef={listRef} />
        </View>
      }
      {...scrollProps}
    />
  );
}
