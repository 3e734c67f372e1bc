import gameIcons from './gameIcons.json';

const pathsByName: Record<string, string | undefined> = gameIcons;

/** Returns the SVG path of the icon `name`, or that of `defaultName` when it is not bundled. */
export function getGameIconPath(name: string | undefined, defaultName: string): string {
  return pathsByName[name ?? defaultName] ?? pathsByName[defaultName] ?? '';
}
