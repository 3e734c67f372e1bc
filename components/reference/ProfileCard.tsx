import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { ExpandableSection } from '@/components/ui/ExpandableSection';
import { LinkButton } from '@/components/ui/LinkButton';
import { useLocalize } from '@/components/ui/useLocalize';
import { spacing } from '@/constants/theme';
import { getProfileOptionGroups } from '@/logic/reference/profileOptions';
import type { ChipItem, ProfileItem } from '@/logic/reference/types';
import type { Ruleset } from '@/logic/ruleset/indexRuleset';
import { joinCaption } from '@/logic/text/joinCaption';

import { RuleChips } from './RuleChips';
import { StatCard } from './StatCard';

interface ProfileCardProps {
  item: ProfileItem;
  ruleset: Ruleset;
  onOpenItem: (item: ChipItem) => void;
  /** Adds a link to the profile's warband, for search results. */
  onOpenWarband?: (warbandId: string) => void;
}

export function ProfileCard({
  item,
  ruleset,
  onOpenItem,
  onOpenWarband,
}: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { profile, warband } = item;
  const optionGroups = getProfileOptionGroups(profile, ruleset);
  const caption = joinCaption([
    t(`common.archetypes.${profile.archetype}`),
    profile.modelsPerEntry > 1 && t('common.models', { count: profile.modelsPerEntry }),
    t('browse.profile.maxCount', { max: profile.maxEntries * profile.maxQuantity }),
    profile.canBeWarleader && t('browse.profile.canBeWarleader'),
  ]);
  return (
    <StatCard item={item} warband={warband} caption={caption} onOpenItem={onOpenItem}>
      <View style={styles.footer}>
        {optionGroups.length > 0 && (
          <>
            <Divider />
            <ExpandableSection key={profile.id} title={t('browse.profile.options')}>
              {optionGroups.map(({ kind, slotCount, items }) => (
                <View key={kind} style={styles.group}>
                  <AppText variant="secondaryBold" color="textMutedOnSurface">
                    {joinCaption([
                      t(`common.optionGroups.${kind}`),
                      slotCount !== undefined && t('browse.profile.maxCount', { max: slotCount }),
                    ])}
                  </AppText>
                  <RuleChips items={items} onOpenItem={onOpenItem} />
                </View>
              ))}
            </ExpandableSection>
          </>
        )}
        {onOpenWarband && (
          <>
            <Divider />
            <LinkButton label={localize(warband.name)} onPress={() => onOpenWarband(warband.id)} />
          </>
        )}
      </View>
    </StatCard>
  );
}

const styles = StyleSheet.create({
  // The rows have their own touch height, which replaces the card's bottom padding.
  footer: { marginBottom: -spacing.md },
  group: { gap: spacing.sm },
});
