import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { GAME_ICON_SIZE } from '@/constants/crest';
import { colors, defaultWarbandColors, radii } from '@/constants/theme';
import { getPortraitIconPath } from '@/logic/ruleset/icons';
import type { Mount, UnitProfile, Warband } from '@/logic/ruleset/schema';

const ICON_SCALE = 0.64;

interface PortraitProps {
  /** Null for a profile that a data update removed. */
  subject: UnitProfile | Mount | null;
  warband: Warband | null;
  size?: number;
  dimmed?: boolean;
}

export function Portrait({
  subject,
  warband,
  size = 46,
  dimmed = false,
}: PortraitProps): ReactElement {
  const warbandColor = warband?.color ?? defaultWarbandColors.color;
  const backgroundColor = dimmed || !subject ? colors.outlineDisabled : warbandColor;
  const iconSize = size * ICON_SCALE;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Svg width={iconSize} height={iconSize} viewBox={`0 0 ${GAME_ICON_SIZE} ${GAME_ICON_SIZE}`}>
        <Path d={getPortraitIconPath(subject)} fill={colors.textOnBackground} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    boxShadow: `0 0 0 1.5px ${colors.outline}`,
  },
});
