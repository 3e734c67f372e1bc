import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWarbandName } from '@/components/lists/useWarbandName';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Crest } from '@/components/ui/Crest';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { useLanguage } from '@/components/ui/useLocalize';
import { spacing } from '@/constants/theme';
import { useAllLists } from '@/hooks/useAllLists';
import { useRuleset } from '@/hooks/useRuleset';
import { evaluateList } from '@/logic/lists/evaluateList';
import { searchLists, sortLists } from '@/logic/lists/listQuery';
import type { WarbandList } from '@/logic/lists/types';

function PickerRow({ list, onPress }: { list: WarbandList; onPress: () => void }): ReactElement {
  const { warband, totalPoints } = evaluateList(list, useRuleset(), useLanguage());
  const warbandName = useWarbandName(warband);
  return (
    <ListRow
      title={list.name}
      description={`${warbandName} · ${totalPoints}/${list.pointsBudget}`}
      leading={<Crest warband={warband} width={34} />}
      onPress={onPress}
    />
  );
}

interface ListPickerSheetProps {
  title: string;
  /** The list on the other side of the comparison. */
  excludedListId: string;
  onSelect: (listId: string) => void;
  onClose: () => void;
}

export function ListPickerSheet({
  title,
  excludedListId,
  onSelect,
  onClose,
}: ListPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const ruleset = useRuleset();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const lists = sortLists(useAllLists().values(), 'date', ruleset, language).filter(
    ({ id }) => id !== excludedListId,
  );
  return (
    <BottomSheet title={title} content="list" onClose={onClose}>
      <View style={styles.block}>
        <SearchField label={t('lists.search')} query={query} onChangeQuery={setQuery} onSurface />
      </View>
      <FlashList
        data={searchLists(lists, query, ruleset, language)}
        keyExtractor={(list) => list.id}
        renderItem={({ item }) => <PickerRow list={item} onPress={() => onSelect(item.id)} />}
        ListEmptyComponent={
          <AppText color="textMutedOnSurface" centered style={styles.block}>
            {lists.length === 0 ? t('compare.needsTwoLists') : t('lists.noResults.title')}
          </AppText>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.xs },
  block: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
