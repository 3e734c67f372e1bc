import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layout } from '@/components/ui/layout';
import { useLocalize } from '@/components/ui/useLocalize';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { getItemKey } from '@/logic/reference/referenceItems';
import type { ChipItem } from '@/logic/reference/types';

import { formatCost } from './formatters';

interface RuleChipsProps {
  items: ChipItem[];
  onOpenItem: (item: ChipItem) => void;
}

/** One chip per item, with its cost when it has one. */
export function RuleChips({ items, onOpenItem }: RuleChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const localize = useLocalize();
  if (items.length === 0) return null;
  return (
    <View style={styles.chips}>
      {items.map((item) => (
        <Pressable
          key={getItemKey(item)}
          role="button"
          onPress={() => onOpenItem(item)}
          style={({ pressed }) => [styles.touchTarget, pressed && layout.pressed]}
        >
          <View style={[layout.tightRow, styles.chip]}>
            <AppText variant="secondaryBold" color="link" style={layout.shrink}>
              {localize(item.name)}
            </AppText>
            {item.cost !== undefined && (
              <AppText variant="caption" color="textMutedOnSurface">
                {formatCost(item.cost, t)}
              </AppText>
            )}
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -3 },
  touchTarget: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: 3,
  },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surfaceRaised,
  },
});
