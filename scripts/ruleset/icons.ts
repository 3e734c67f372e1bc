import iconSet from '@iconify-json/game-icons/icons.json';

import { createDiagnostic } from './diagnostics';
import { locateRecords } from './locateRecords';
import type { Diagnostic, Located, RulesetFile } from './types';

const ICONS_BY_NAME = new Map<string, { body: string }>(Object.entries(iconSet.icons));

// Joining several paths can change how overlaps are filled, so only single paths are accepted.
const SINGLE_PATH_PATTERN = /^<path fill="currentColor" d="([^"]+)"\/>$/;

/** Returns the SVG path data of `iconName` in a 512×512 view box, if it is one plain path. */
export function getIconPath(iconName: string): string | undefined {
  return ICONS_BY_NAME.get(iconName)?.body.match(SINGLE_PATH_PATTERN)?.[1];
}

export function locateIconNames(files: RulesetFile[]): Located<string>[] {
  return (['warbands', 'profiles', 'mounts'] as const)
    .flatMap((collectionName) => locateRecords(files, collectionName))
    .flatMap(({ filePath, jsonPath, value }) =>
      value.icon ? [{ filePath, jsonPath: `${jsonPath}.icon`, value: value.icon }] : [],
    );
}

export function checkIcons(files: RulesetFile[]): Diagnostic[] {
  return locateIconNames(files)
    .filter((icon) => getIconPath(icon.value) === undefined)
    .map((icon) =>
      createDiagnostic(
        icon,
        ICONS_BY_NAME.has(icon.value)
          ? `Icon "${icon.value}" is not a single plain SVG path`
          : `Unknown icon "${icon.value}"`,
      ),
    );
}
