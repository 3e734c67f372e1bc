import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RuleChips } from '@/components/reference/RuleChips';
import { AppText } from '@/components/ui/AppText';
import { layout } from '@/components/ui/layout';
import { Portrait } from '@/components/ui/Portrait';
import { StatBlock } from '@/components/ui/StatBlock';
import { spacing } from '@/constants/theme';
import type { ModelState } from '@/logic/gameSession/modelStates';
import type { Wound } from '@/logic/gameSession/schema';
import type { ChipItem } from '@/logic/reference/types';
import type { Mount, UnitProfile, Warband } from '@/logic/ruleset/schema';

import { WoundTracker } from './WoundTracker';

/** When the hearts would leave the portrait and name less width, they wrap to the next line. */
const MIN_IDENTITY_WIDTH = 170;

interface ModelSectionProps {
  /** Null for a profile that a data update removed. */
  subject: UnitProfile | Mount | null;
  warband: Warband | null;
  size: 'large' | 'regular';
  title: string;
  /** Shown before the caption. */
  marker?: ReactNode;
  caption: string;
  /** Names the models for screen readers. */
  name: string;
  states: ModelState[];
  isOutOfAction: boolean;
  rules: ChipItem[];
  onToggleWound: (wound: Wound) => void;
  onOpenItem: (item: ChipItem) => void;
}

/** The models of an entry, or their mounts: name, wounds, stats and rules. */
export function ModelSection({
  subject,
  warband,
  size,
  title,
  marker,
  caption,
  name,
  states,
  isOutOfAction,
  rules,
  onToggleWound,
  onOpenItem,
}: ModelSectionProps): ReactElement {
  const { t } = useTranslation();
  const tracker = <WoundTracker name={name} states={states} onToggleWound={onToggleWound} />;
  return (
    <View style={layout.stack}>
      <View style={styles.header}>
        <View style={[layout.row, styles.identity]}>
          <Portrait
            subject={subject}
            warband={warband}
            size={size === 'large' ? 46 : 36}
            dimmed={isOutOfAction}
          />
          <View style={layout.fill}>
            <AppText role="heading" variant="rowTitle">
              {title}
            </AppText>
            <View style={layout.tightRow}>
              {marker}
              <AppText
                variant={isOutOfAction ? 'secondaryBold' : 'secondary'}
                color={isOutOfAction ? 'textOnDisabledSurface' : 'textMutedOnSurface'}
                style={layout.shrink}
              >
                {isOutOfAction ? t('play.outOfAction') : caption}
              </AppText>
            </View>
          </View>
        </View>
        {states.length === 1 && tracker}
      </View>
      {states.length > 1 && tracker}
      {subject && <StatBlock stats={subject.stats} size={size} dimmed={isOutOfAction} />}
      <RuleChips items={rules} onOpenItem={onOpenItem} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Top-aligned, so that the hearts stay in position when the caption gains a line.
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.xs },
  identity: { flexGrow: 1, flexBasis: MIN_IDENTITY_WIDTH },
});
