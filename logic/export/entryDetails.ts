import { upperCaseFirstLetter } from '../text/letterCase';
import type { ExportEntry, ExportStatLine } from './types';

/** Returns the line under an entry's title, such as "Shield, spear · Skill: Drilled". */
export function formatEntryOptions({ equipment, abilities }: ExportEntry): string {
  return [upperCaseFirstLetter(equipment), ...abilities].filter(Boolean).join(' · ');
}

export function getStatLines({ riderStatLine, mountStatLine }: ExportEntry): ExportStatLine[] {
  return mountStatLine ? [riderStatLine, mountStatLine] : [riderStatLine];
}
