import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { PulseOnChange } from '@/components/ui/PulseOnChange';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { ModelState } from '@/logic/gameSession/modelStates';
import type { Wound } from '@/logic/gameSession/schema';

interface WoundTrackerProps {
  /** Names the models for screen readers. */
  name: string;
  states: ModelState[];
  onToggleWound: (wound: Wound) => void;
}

/** One heart per wound. In a group, each model's hearts share a tile. */
export function WoundTracker({ name, states, onToggleWound }: WoundTrackerProps): ReactElement {
  const { t } = useTranslation();
  const isGroup = states.length > 1;
  return (
    <View style={styles.tracker}>
      {states.map(({ modelIndex, wounds, isOutOfAction }) => (
        <View
          key={modelIndex}
          style={[
            styles.model,
            isGroup && styles.tile,
            isGroup && isOutOfAction && styles.dimmedTile,
          ]}
        >
          {isGroup && wounds.length > 1 && (
            <AppText
              aria-hidden
              variant="rowTitle"
              color="textOnDisabledSurface"
              style={styles.modelNumber}
            >
              {modelIndex + 1}
            </AppText>
          )}
          {wounds.map(({ wound, isLost }) => (
            <Pressable
              key={wound.woundIndex}
              role="checkbox"
              aria-checked={isLost}
              aria-label={t('play.woundLost', {
                name: isGroup ? `${name} ${modelIndex + 1}` : name,
                number: wound.woundIndex + 1,
              })}
              onPress={() => onToggleWound(wound)}
              style={({ pressed }) => [styles.heart, pressed && layout.pressed]}
            >
              <PulseOnChange value={Number(isLost)}>
                <Icon
                  name={isLost ? 'favorite-border' : 'favorite'}
                  size={28}
                  color={isLost ? 'textMutedOnSurface' : 'statusError'}
                />
              </PulseOnChange>
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tracker: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, maxWidth: '100%' },
  model: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', maxWidth: '100%' },
  tile: { borderRadius: radii.sm, backgroundColor: colors.surfaceSunken },
  dimmedTile: { backgroundColor: colors.surfaceDisabled },
  modelNumber: { minWidth: spacing.xl, paddingLeft: spacing.md },
  heart: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
