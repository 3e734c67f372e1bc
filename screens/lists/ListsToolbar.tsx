import type { Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SortSheet } from '@/components/lists/SortSheet';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useSettings } from '@/hooks/useSettings';

interface ListsToolbarProps {
  listCount: number;
  isSearchable: boolean;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function ListsToolbar({
  listCount,
  isSearchable,
  query,
  onChangeQuery,
}: ListsToolbarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useScreenNavigation();
  const { settings, updateSettings } = useSettings();
  const [openSheet, setOpenSheet] = useState<'menu' | 'sort' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function openRoute(href: Href): void {
    closeSheet();
    navigation.push(href);
  }

  const menuItems: MenuItem[] = [
    {
      icon: 'compare-arrows',
      label: t('lists.compare'),
      disabledReason: listCount < 2 ? t('compare.needsTwoLists') : undefined,
      onPress: () => openRoute('/compare'),
    },
    { icon: 'qr-code', label: t('lists.import'), onPress: () => openRoute('/import') },
    { icon: 'restore', label: t('lists.restore'), onPress: () => openRoute('/restore') },
  ];

  return (
    <View>
      <SectionHeader title={t('lists.title')} detail={String(listCount)}>
        <IconButton
          icon="more-horiz"
          variant="plain"
          label={t('lists.more')}
          onPress={() => setOpenSheet('menu')}
        />
      </SectionHeader>
      {isSearchable && (
        <View style={[layout.row, styles.searchRow]}>
          <View style={layout.fill}>
            <SearchField label={t('lists.search')} query={query} onChangeQuery={onChangeQuery} />
          </View>
          <IconButton
            icon="sort"
            label={t('lists.sort.title')}
            onPress={() => setOpenSheet('sort')}
          />
        </View>
      )}
      {openSheet === 'menu' && (
        <MenuSheet title={t('lists.title')} items={menuItems} onClose={closeSheet} />
      )}
      {openSheet === 'sort' && (
        <SortSheet
          sortOrder={settings.listSortOrder}
          onSelect={(listSortOrder) => void updateSettings({ listSortOrder })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: { paddingBottom: spacing.md },
});
