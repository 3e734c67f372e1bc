import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { PointsLabel } from '@/components/ui/PointsLabel';
import { Portrait } from '@/components/ui/Portrait';
import { StatBlock } from '@/components/ui/StatBlock';
import { useLocalize } from '@/components/ui/useLocalize';
import { sizes, spacing } from '@/constants/theme';
import type { UnitProfile, Warband } from '@/logic/ruleset/schema';
import { joinCaption } from '@/logic/text/joinCaption';

interface RecruitCardProps {
  profile: UnitProfile;
  warband: Warband;
  price: number;
  takenCount: number;
  /** Greys the card out and says why. */
  blockReason: string | null;
  onRecruitAndReturn: (profile: UnitProfile) => void;
  onRecruit: (profile: UnitProfile) => void;
}

export const RecruitCard = memo(function RecruitCard({
  profile,
  warband,
  price,
  takenCount,
  blockReason,
  onRecruitAndReturn,
  onRecruit,
}: RecruitCardProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const name = localize(profile.name);
  const isBlocked = blockReason !== null;
  const details = [
    t('recruit.taken', { taken: takenCount, limit: profile.maxEntries }),
    profile.modelsPerEntry > 1 && t('common.models', { count: profile.modelsPerEntry }),
  ];
  return (
    <View>
      <PressableCard
        accessibilityHint={t('recruit.cardHint')}
        disabled={isBlocked}
        onPress={() => onRecruitAndReturn(profile)}
        style={layout.stack}
      >
        <View style={[layout.row, !isBlocked && styles.besideAddButton]}>
          <Portrait subject={profile} warband={warband} size={42} dimmed={isBlocked} />
          <View style={layout.fill}>
            <AppText variant="rowTitle">{name}</AppText>
            <AppText
              variant="secondary"
              color={isBlocked ? 'textOnDisabledSurface' : 'textMutedOnSurface'}
            >
              {joinCaption(details)}
            </AppText>
          </View>
          <PointsLabel points={price} />
        </View>
        <StatBlock stats={profile.stats} dimmed={isBlocked} />
        {isBlocked && (
          <View style={layout.tightRow}>
            <Icon name="lock" size={16} />
            <AppText variant="secondaryBold" style={layout.fill}>
              {blockReason}
            </AppText>
          </View>
        )}
      </PressableCard>
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      {!isBlocked && (
        <View style={styles.addButton}>
          <Button
            shape="icon"
            icon="add"
            label={t('recruit.add', { name })}
            onPress={() => onRecruit(profile)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  besideAddButton: { paddingRight: sizes.touchTarget + spacing.md },
  addButton: { position: 'absolute', top: spacing.md, right: spacing.md + 2 },
});
