import { getGameIconPath } from '@/assets/getGameIconPath';
import { DEFAULT_GAME_ICONS } from '@/constants/gameIcons';

import type { Mount, UnitProfile, Warband } from './schema';

/** `warband` is null when a data update removed it. */
export function getCrestIconPath(warband: Warband | null): string {
  return getGameIconPath(warband?.icon, DEFAULT_GAME_ICONS[warband ? 'warband' : 'unknown']);
}

function getDefaultPortraitIcon(subject: UnitProfile | Mount | null): string {
  if (!subject) return DEFAULT_GAME_ICONS.unknown;
  return 'archetype' in subject ? DEFAULT_GAME_ICONS[subject.archetype] : DEFAULT_GAME_ICONS.mount;
}

/** `subject` is null when a data update removed it. */
export function getPortraitIconPath(subject: UnitProfile | Mount | null): string {
  return getGameIconPath(subject?.icon, getDefaultPortraitIcon(subject));
}
