import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { CREST, CREST_ICON_TRANSFORM } from '@/constants/crest';
import { colors, defaultWarbandColors } from '@/constants/theme';
import { getCrestIconPath } from '@/logic/ruleset/icons';
import type { Warband } from '@/logic/ruleset/schema';

interface CrestProps {
  /** Null for a warband that a data update removed. */
  warband: Warband | null;
  width?: number;
}

export function Crest({ warband, width = 50 }: CrestProps): ReactElement {
  const color = warband ? (warband.color ?? defaultWarbandColors.color) : colors.outlineDisabled;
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
        d={getCrestIconPath(warband)}
        fill={colors.textOnBackground}
        transform={CREST_ICON_TRANSFORM}
      />
    </Svg>
  );
}
