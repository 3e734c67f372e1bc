import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyLists } from '@/components/lists/EmptyLists';
import { ListsHeader } from '@/components/lists/ListsHeader';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { ScreenList } from '@/components/ui/ScreenList';
import { useLanguage } from '@/components/ui/useLocalize';
import { colors, defaultWarbandColors, spacing } from '@/constants/theme';
import { useAllLists } from '@/hooks/useAllLists';
import { useRuleset } from '@/hooks/useRuleset';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useSettings } from '@/hooks/useSettings';
import { searchLists, sortLists } from '@/logic/lists/listQuery';

import { ListMenu } from './ListMenu';
import { ListsNotices } from './ListsNotices';
import { ListsRow } from './ListsRow';
import { ListsToolbar } from './ListsToolbar';

/** Fewer lists fit on about one screen, so they need neither search nor sorting. */
const MIN_SEARCHABLE_LIST_COUNT = 6;
const ADD_BUTTON_CLEARANCE = 100;

export function ListsScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { push } = useScreenNavigation();
  const ruleset = useRuleset();
  const language = useLanguage();
  const { settings } = useSettings();
  const lists = useAllLists();
  const [query, setQuery] = useState('');
  const [menuListId, setMenuListId] = useState<string | null>(null);

  const hasLists = lists.size > 0;
  const isSearchable = lists.size >= MIN_SEARCHABLE_LIST_COUNT;
  const sortedLists = sortLists(
    lists.values(),
    isSearchable ? settings.listSortOrder : 'date',
    ruleset,
    language,
  );
  const visibleLists = searchLists(sortedLists, isSearchable ? query : '', ruleset, language);

  const header = (
    <>
      <ListsHeader
        edition={ruleset.info.edition}
        onBrowse={() => push('/browse')}
        onOpenSettings={() => push('/settings')}
      />
      <View style={[layout.column, layout.stack]}>
        <ListsNotices />
        {hasLists && (
          <ListsToolbar
            listCount={lists.size}
            isSearchable={isSearchable}
            query={query}
            onChangeQuery={setQuery}
          />
        )}
      </View>
    </>
  );

  const emptyState = hasLists ? (
    <View style={layout.column}>
      <MessagePanel
        icon="search-off"
        title={t('lists.noResults.title')}
        message={t('lists.noResults.message')}
      />
    </View>
  ) : (
    <EmptyLists
      warbands={[...ruleset.warbands.values()]}
      onCreate={() => push('/new')}
      onBrowse={() => push('/browse')}
      onImport={() => push('/import')}
      onRestore={() => push('/restore')}
    />
  );

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScreenList
        data={visibleLists}
        keyExtractor={(list) => list.id}
        renderItem={({ item }) => (
          <ListsRow list={item} onNavigate={push} onOpenMenu={setMenuListId} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        contentContainerStyle={{ paddingBottom: insets.bottom + ADD_BUTTON_CLEARANCE }}
      />
      {hasLists && (
        <View style={[layout.column, styles.addButton, { bottom: insets.bottom + spacing.lg }]}>
          <Button
            shape="largeIcon"
            icon="add"
            label={t('lists.newList')}
            onPress={() => push('/new')}
          />
        </View>
      )}
      {menuListId !== null && (
        <ListMenu listId={menuListId} origin="lists" onClose={() => setMenuListId(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: defaultWarbandColors.skyColors[0] },
  addButton: {
    paddingRight: spacing.xl,
    position: 'absolute',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});
