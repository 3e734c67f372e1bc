import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoreRuleSection } from '@/components/reference/CoreRuleSection';
import { RuleEntry } from '@/components/reference/RuleEntry';
import { useSearchIndex } from '@/components/reference/useSearchIndex';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Divider } from '@/components/ui/Divider';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { getItemKey } from '@/logic/reference/referenceItems';
import { searchReference } from '@/logic/reference/searchReference';
import type { CoreRuleItem, TextItem } from '@/logic/reference/types';

type RuleItem = TextItem | CoreRuleItem;

interface RuleSearchSheetProps {
  items: RuleItem[];
  onClose: () => void;
}

/** Lists all of `items` until a query narrows them. */
export function RuleSearchSheet({ items, onClose }: RuleSearchSheetProps): ReactElement {
  const { t } = useTranslation();
  const searchIndex = useSearchIndex(items);
  const listRef = useRef<FlashListRef<RuleItem>>(null);
  const [query, setQuery] = useState('');
  const results =
    query.trim() === ''
      ? items
      : searchReference(searchIndex, query).flatMap((section) => section.items);

  function changeQuery(nextQuery: string): void {
    listRef.current?.scrollToTop();
    setQuery(nextQuery);
  }

  return (
    <BottomSheet title={t('play.search.title')} content="list" onClose={onClose}>
      <View style={styles.searchField}>
        <SearchField
          label={t('play.search.label')}
          query={query}
          onChangeQuery={changeQuery}
          autoFocus
          onSurface
        />
      </View>
      <FlashList
        ref={listRef}
        data={results}
        keyExtractor={getItemKey}
        getItemType={(item) => item.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color="textMutedOnSurface" centered style={styles.row}>
            {t('play.search.noResults')}
          </AppText>
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            {item.kind === 'coreRule' ? (
              <CoreRuleSection coreRule={item} showKind />
            ) : (
              <RuleEntry item={item} showKind />
            )}
          </View>
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { paddingHorizontal: spacing.lg },
  row: { paddingVertical: spacing.md },
});
