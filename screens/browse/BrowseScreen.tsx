import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoreRulesCard } from '@/components/reference/CoreRulesCard';
import { ReferenceList, type ReferenceListRef } from '@/components/reference/ReferenceList';
import { useSearchIndex } from '@/components/reference/useSearchIndex';
import { layout } from '@/components/ui/layout';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { useRuleset } from '@/hooks/useRuleset';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { getRulesetItems, getWarbandItems } from '@/logic/reference/referenceItems';
import { searchReference } from '@/logic/reference/searchReference';
import type { ReferenceSection } from '@/logic/reference/types';

export function BrowseScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useScreenNavigation();
  const ruleset = useRuleset();
  const searchIndex = useSearchIndex(getRulesetItems(ruleset));
  const listRef = useRef<ReferenceListRef>(null);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const sections: ReferenceSection[] = isSearching
    ? searchReference(searchIndex, query)
    : [{ title: 'warbands', items: getWarbandItems(ruleset) }];

  function changeQuery(nextQuery: string): void {
    listRef.current?.scrollToTop();
    setQuery(nextQuery);
  }

  function renderHeader(): ReactElement | null {
    if (sections.length === 0) {
      return (
        <MessagePanel
          icon="search-off"
          title={t('browse.noResults.title')}
          message={t('browse.noResults.message')}
        />
      );
    }
    if (isSearching || !ruleset.info.coreRules?.length) return null;
    return (
      <CoreRulesCard
        edition={ruleset.info.edition}
        onPress={() => navigation.push('/core-rules')}
      />
    );
  }

  return (
    <Screen title={t('browse.title')} onBack={navigation.goBack}>
      <View style={[layout.column, styles.searchField]}>
        <SearchField label={t('browse.search')} query={query} onChangeQuery={changeQuery} />
      </View>
      <ReferenceList
        ref={listRef}
        sections={sections}
        ruleset={ruleset}
        header={renderHeader()}
        onOpenWarband={(warbandId) =>
          navigation.push({ pathname: '/browse/[warbandId]', params: { warbandId } })
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingVertical: spacing.sm },
});
