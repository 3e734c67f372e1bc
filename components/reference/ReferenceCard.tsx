import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Crest } from '@/components/ui/Crest';
import { useLocalize } from '@/components/ui/useLocalize';
import { spacing } from '@/constants/theme';
import type { ChipItem, ReferenceItem } from '@/logic/reference/types';
import type { Ruleset } from '@/logic/ruleset/indexRuleset';
import type { Warband } from '@/logic/ruleset/schema';

import { CoreRuleSection } from './CoreRuleSection';
import { formatModelRange } from './formatters';
import { NavigationCard } from './NavigationCard';
import { ProfileCard } from './ProfileCard';
import { RuleEntry } from './RuleEntry';
import { StatCard } from './StatCard';

interface ReferenceCardProps {
  item: ReferenceItem;
  ruleset: Ruleset;
  /** The warband being browsed. Without one, the card says what kind of item it shows. */
  warband: Warband | null;
  onOpenItem: (item: ChipItem) => void;
  onOpenWarband?: (warbandId: string) => void;
}

export function ReferenceCard({
  item,
  ruleset,
  warband,
  onOpenItem,
  onOpenWarband,
}: ReferenceCardProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  switch (item.kind) {
    case 'warband':
      return (
        <NavigationCard
          emblem={<Crest warband={item.warband} />}
          title={localize(item.name)}
          caption={formatModelRange(item.warband, t)}
          description={localize(item.warband.description)}
          onPress={() => onOpenWarband?.(item.id)}
        />
      );
    case 'profile':
      return (
        <ProfileCard
          item={item}
          ruleset={ruleset}
          onOpenItem={onOpenItem}
          onOpenWarband={onOpenWarband}
        />
      );
    case 'mount':
      return (
        <StatCard
          item={item}
          warband={warband}
          caption={t('common.optionGroups.mount')}
          onOpenItem={onOpenItem}
        />
      );
    case 'coreRule':
      return (
        <Card style={styles.coreRuleCard}>
          <CoreRuleSection coreRule={item} showKind />
        </Card>
      );
    default:
      return (
        <Card style={styles.textCard}>
          <RuleEntry item={item} showKind={warband === null} />
        </Card>
      );
  }
}

const styles = StyleSheet.create({
  textCard: { paddingHorizontal: spacing.md + 2 },
  coreRuleCard: { paddingHorizontal: spacing.md + 2, paddingVertical: spacing.xs },
});
