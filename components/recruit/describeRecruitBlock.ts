import type { TFunction } from 'i18next';

import type { RecruitOffer } from '@/logic/lists/recruitment';

/** Returns why the offer cannot be taken, or null when it can. */
export function describeRecruitBlock(
  { block, profile }: RecruitOffer,
  t: TFunction,
): string | null {
  if (!block) return null;
  const { reason, limit } = block;
  if (reason === 'maxEntries') return t('recruit.blocked.maxEntries', { count: limit });
  if (reason !== 'archetypeMax') return t(`recruit.blocked.${reason}`, { limit });
  return t('recruit.blocked.archetypeMax', {
    units: t(`common.archetypeCounts.${profile.archetype}`, { count: limit }),
  });
}
