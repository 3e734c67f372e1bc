import type { TFunction } from 'i18next';

import type { ReferenceSection } from '@/logic/reference/types';
import type { Warband } from '@/logic/ruleset/schema';

export function formatCost(cost: number, t: TFunction): string {
  return cost === 0 ? t('common.free') : t('common.points', { count: cost });
}

export function formatModelRange({ minModels, maxModels }: Warband, t: TFunction): string {
  return t('listForm.modelRange', { min: minModels, max: maxModels });
}

export function formatLimit(
  { min, max }: NonNullable<ReferenceSection['limit']>,
  t: TFunction,
): string {
  if (max === Infinity) return min === 0 ? t('browse.limit.none') : t('browse.limit.min', { min });
  if (min === max) return t('browse.limit.exact', { min });
  return min === 0 ? t('browse.limit.max', { max }) : t('browse.limit.range', { min, max });
}
