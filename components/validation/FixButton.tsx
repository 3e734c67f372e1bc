import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { formatPointsChange, getEntryName, getEntryTitle } from '@/components/editor/entryText';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { useLocalize, type Localize } from '@/components/ui/useLocalize';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Fix } from '@/logic/fixes/fix';
import { getOptionName } from '@/logic/lists/optionName';

function describeFix(fix: Fix, t: TFunction, localize: Localize): string {
  switch (fix.type) {
    case 'addEntry':
      return t('validation.fixes.addEntry', { name: localize(fix.profile.name) });
    case 'setWarleader':
    case 'removeEntry':
      return t(`validation.fixes.${fix.type}`, { name: getEntryTitle(fix.entry, localize) });
    case 'addOption':
    case 'removeOption':
      return t(`validation.fixes.${fix.type}`, {
        name: getEntryTitle(fix.entry, localize),
        option: getOptionName(fix.option, t, localize),
      });
    case 'changeQuantity': {
      const key = fix.quantityChange > 0 ? 'increaseQuantity' : 'decreaseQuantity';
      const count = Math.abs(fix.quantityChange);
      return t(`validation.fixes.${key}`, {
        quantity: count > 1 ? `${count}×` : count,
        name: getEntryName(fix.entry, localize),
      });
    }
  }
}

/** Shows a fix with its effect on the list's total. */
export function FixButton({ fix, onPress }: { fix: Fix; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const description = describeFix(fix, t, useLocalize());
  const points = fix.pointsChange === 0 ? null : formatPointsChange(fix.pointsChange, t);
  return (
    <Pressable
      role="button"
      aria-label={
        points ? t('validation.fixes.withPoints', { fix: description, points }) : description
      }
      onPress={onPress}
      style={({ pressed }) => [layout.tightRow, styles.button, pressed && layout.pressed]}
    >
      <Icon name="auto-fix-high" size={18} color="link" />
      <AppText variant="secondaryBold" color="link" style={layout.fill}>
        {description}
      </AppText>
      {points && <AppText variant="rowTitle">{points}</AppText>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surfaceRaised,
  },
});
