/** Icons that the app needs whatever the ruleset names. `npm run ruleset:generate` extracts them. */
export const DEFAULT_GAME_ICONS = {
  app: 'hunting-horn',
  warband: 'crossed-swords',
  leader: 'visored-helm',
  hero: 'swordman',
  specialist: 'hooded-figure',
  troop: 'pikeman',
  mount: 'horse-head',
  unknown: 'uncertainty',
} as const;
