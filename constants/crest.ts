/** The shield of a warband crest, shared by the screens, the exports and the app icon. */
export const CREST = {
  width: 100,
  height: 120,
  outerPath: 'M50 3Q70 14 96 15V58Q96 98 50 117Q4 98 4 58V15Q30 14 50 3Z',
  outlineWidth: 5,
  fieldPath: 'M50 14Q67 22 86 24V58Q86 90 50 106Q14 90 14 58V24Q33 22 50 14Z',
  /** The right half of the field, drawn in translucent black. */
  shadePath: 'M50 14Q67 22 86 24V58Q86 90 50 106Z',
  shadeOpacity: 0.18,
  /** The square that holds the icon. */
  iconX: 22,
  iconY: 29,
  iconSize: 56,
} as const;

/** The side of the view box of every path in assets/gameIcons.json. */
export const GAME_ICON_SIZE = 512;

/** The SVG transform that fits a game icon into the crest. */
export const CREST_ICON_TRANSFORM = `translate(${CREST.iconX} ${CREST.iconY}) scale(${CREST.iconSize / GAME_ICON_SIZE})`;
