import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollingChipGroup } from '@/components/ui/ScrollingChipGroup';
import type { WarbandTab, WarbandTabId } from '@/logic/reference/warbandTabs';

interface WarbandTabBarProps {
  tabs: WarbandTab[];
  selectedTabId: WarbandTabId;
  onSelect: (tabId: WarbandTabId) => void;
}

export function WarbandTabBar({ tabs, selectedTabId, onSelect }: WarbandTabBarProps): ReactElement {
  const { t } = useTranslation();
  const options = tabs.map(({ id }) => ({ value: id, label: t(`browse.tabs.${id}`) }));
  return <ScrollingChipGroup options={options} selectedValue={selectedTabId} onSelect={onSelect} />;
}
