import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Archetype } from '@/logic/ruleset/constants';
import { getArchetypeLimit } from '@/logic/ruleset/queries';
import type { Warband } from '@/logic/ruleset/schema';

interface ArchetypeHeaderProps {
  archetype: Archetype;
  warband: Warband;
  takenCount: number;
}

/** Shows the count against the minimum until it is met, and then against the maximum. */
export function ArchetypeHeader({
  archetype,
  warband,
  takenCount,
}: ArchetypeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { min, max } = getArchetypeLimit(warband, archetype);

  function describeCount(): string {
    if (takenCount >= min && max !== Infinity)
      return t('recruit.countOfMax', { taken: takenCount, limit: max });
    return min > 0
      ? t('recruit.countAtLeast', { taken: takenCount, limit: min })
      : String(takenCount);
  }

  return (
    <SectionHeader title={t(`common.archetypeGroups.${archetype}`)} detail={describeCount()} />
  );
}
