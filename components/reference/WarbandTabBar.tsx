import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { spacing } from '@/constants/theme';
import type { WarbandTab, WarbandTabId } from '@/logic/reference/warbandTabs';

interface WarbandTabBarProps {
  tabs: WarbandTab[];
  selectedTabId: WarbandTabId;
  onSelect: (tabId: WarbandTabId) => void;
}

/** One row that scrolls sideways, across the padding of the content column. */
export function WarbandTabBar({ tabs, selectedTabId, onSelect }: WarbandTabBarProps): ReactElement {
  const { t } = useTranslation();
  const options = tabs.map(({ id }) => ({ value: id, label: t(`browse.tabs.${id}`) }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipGroup options={options} selectedValue={selectedTabId} onSelect={onSelect} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
});
