import { useId, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors, defaultWarbandColors } from '@/constants/theme';
import type { Warband } from '@/logic/ruleset/schema';

import * as paths from './illustrationPaths';
import { SCENE_HEIGHT, SCENE_WIDTH } from './illustrationPaths';

const DIM_OPACITY = 0.4;
/** Fits the whole castle between the top of the screen and the bottom of the header. */
const DIMMED_SCALE = 0.72;
const HORIZON_Y = 198;
/** The sky ends behind the ground, so that it leaves no line at the bottom edge. */
const SKY_BOTTOM_Y = 240;
/** On a tablet the terrain continues as one mirrored copy on each side. */
const MIRROR_TRANSFORMS = [
  'scale(-1 1) translate(-1 0)',
  `translate(${2 * SCENE_WIDTH - 1} 0) scale(-1 1)`,
];

interface HeaderIllustrationProps {
  warband: Warband | null;
  height: number;
  /** `full` shows the sun. `dimmed` is darkened, so that a title is legible over it. */
  variant: 'full' | 'dimmed';
}

/** The landscape behind the top of a screen, tinted for `warband`. */
export function HeaderIllustration({
  warband,
  height,
  variant,
}: HeaderIllustrationProps): ReactElement {
  const gradientId = useId();
  const { width } = useWindowDimensions();
  const [zenithColor, middleColor, horizonColor] =
    warband?.skyColors ?? defaultWarbandColors.skyColors;
  const scale = Math.max(variant === 'full' ? 1 : DIMMED_SCALE, width / (3 * SCENE_WIDTH - 4));
  const viewWidth = width / scale;
  const viewHeight = height / scale;
  const view = {
    x: (SCENE_WIDTH - viewWidth) / 2,
    y: SCENE_HEIGHT - viewHeight,
    width: viewWidth,
    height: viewHeight,
  };

  const terrain = (
    <>
      <Path
        d={paths.CLOUDS_PATH}
        stroke={horizonColor}
        strokeWidth={6}
        strokeLinecap="round"
        opacity={0.3}
      />
      <Path d={paths.MOUNTAINS_PATH} fill={middleColor} opacity={0.75} />
      <Path d={paths.HILLS_PATH} fill={zenithColor} />
      <Path d={paths.GROUND_PATH} fill={colors.background} />
      <Path d={paths.TREES_PATH} fill={colors.background} />
    </>
  );

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width={width}
        height={height}
        viewBox={`${view.x} ${view.y} ${view.width} ${view.height}`}
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={variant === 'full' ? view.y : 0}
            x2={0}
            y2={HORIZON_Y}
          >
            <Stop offset={0} stopColor={zenithColor} />
            <Stop offset={0.6} stopColor={middleColor} />
            <Stop offset={1} stopColor={horizonColor} />
          </LinearGradient>
        </Defs>
        <Rect {...view} height={SKY_BOTTOM_Y - view.y} fill={`url(#${gradientId})`} />
        {variant === 'full' && (
          <>
            <Circle cx={292} cy={158} r={62} fill={colors.sun} opacity={0.14} />
            <Circle cx={292} cy={158} r={42} fill={colors.sun} opacity={0.82} />
          </>
        )}
        {viewWidth > SCENE_WIDTH &&
          MIRROR_TRANSFORMS.map((transform) => (
            <G key={transform} transform={transform}>
              {terrain}
            </G>
          ))}
        {terrain}
        <Path d={paths.CASTLE_PATH} fill={zenithColor} />
        <Path d={paths.CAMP_PATH} fill={colors.background} />
        <Path d={paths.FLAGS_PATH} fill={middleColor} />
        {/* Beside a title, the lit windows and doors would read as punctuation. */}
        {variant === 'dimmed' ? (
          <Rect {...view} fill={colors.background} opacity={DIM_OPACITY} />
        ) : (
          <>
            <Path
              d={paths.CASTLE_WINDOWS_PATH}
              stroke={horizonColor}
              strokeWidth={4}
              strokeLinecap="round"
            />
            <Path d={paths.TENT_DOORS_PATH} fill={horizonColor} opacity={0.85} />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
