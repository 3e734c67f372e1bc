import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getGameIconPath } from '@/assets/getGameIconPath';
import { CREST, CREST_ICON_TRANSFORM } from '@/constants/crest';
import { DEFAULT_GAME_ICONS } from '@/constants/gameIcons';
import { colors, defaultWarbandColors } from '@/constants/theme';
import type { Warband } from '@/logic/ruleset/schema';

interface CrestProps {
  /** Null for a warband that a data update removed. */
  warband: Warband | null;
  width?: number;
}

export function Crest({ warband, width = 50 }: CrestProps): ReactElement {
  const color = warband ? (warband.color ?? defaultWarbandColors.color) : colors.outlineDisabled;
  const defaultIcon = warband ? DEFAULT_GAME_ICONS.warband : DEFAULT_GAME_ICONS.unknown;
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * CREST.height) / CREST.width}
      viewBox={`0 0 ${CREST.width} ${CREST.height}`}
    >
      <Path
        d={CREST.outerPath}
        fill={colors.accent}
        stroke={colors.outline}
        strokeWidth={CREST.outlineWidth}
        strokeLinejoin="round"
      />
      <Path d={CREST.fieldPath} fill={color} />
      <Path d={CREST.shadePath} fill="black" opacity={CREST.shadeOpacity} />
      <Path
        d={getGameIconPath(warband?.icon, defaultIcon)}
        fill={colors.textOnBackground}
        transform={CREST_ICON_TRANSFORM}
      />
    </Svg>
  );
}
