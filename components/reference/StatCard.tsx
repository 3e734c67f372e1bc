import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { PointsLabel } from '@/components/ui/PointsLabel';
import { Portrait } from '@/components/ui/Portrait';
import { StatBlock } from '@/components/ui/StatBlock';
import { useLocalize } from '@/components/ui/useLocalize';
import type { ChipItem, MountItem, ProfileItem } from '@/logic/reference/types';
import type { Warband } from '@/logic/ruleset/schema';

import { RuleChips } from './RuleChips';

interface StatCardProps {
  item: ProfileItem | MountItem;
  /** Colours the portrait. */
  warband: Warband | null;
  caption: string;
  onOpenItem: (item: ChipItem) => void;
  children?: ReactNode;
}

/** A profile or a mount: its portrait, cost, stat block and rules. */
export function StatCard({
  item,
  warband,
  caption,
  onOpenItem,
  children,
}: StatCardProps): ReactElement {
  const localize = useLocalize();
  const subject = item.kind === 'profile' ? item.profile : item.mount;
  return (
    <Card style={layout.stack}>
      <View style={layout.row}>
        <Portrait subject={subject} warband={warband} />
        <View style={layout.fill}>
          <AppText role="heading" variant="rowTitle">
            {localize(item.name)}
          </AppText>
          <AppText variant="secondary" color="textMutedOnSurface">
            {caption}
          </AppText>
        </View>
        <PointsLabel points={item.cost} />
      </View>
      <StatBlock stats={subject.stats} />
      <RuleChips items={item.rules} onOpenItem={onOpenItem} />
      {children}
    </Card>
  );
}
