import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FramedPanel } from '@/components/ui/FramedPanel';
import { layout } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { countWounds, sumArchetypePoints } from '@/logic/comparison/listTotals';
import type { ListEvaluation } from '@/logic/lists/types';
import { ARCHETYPES } from '@/logic/ruleset/constants';

import { ComparisonBars } from './ComparisonBars';

export interface EvaluationPair {
  first: ListEvaluation;
  second: ListEvaluation;
}

export function ComparisonFigures({ first, second }: EvaluationPair): ReactElement {
  const { t } = useTranslation();
  const archetypePoints = ARCHETYPES.map((archetype) => ({
    label: t(`common.archetypeGroups.${archetype}`),
    firstValue: sumArchetypePoints(first, archetype),
    secondValue: sumArchetypePoints(second, archetype),
  }));
  const maxArchetypePoints = Math.max(
    ...archetypePoints.flatMap((points) => [points.firstValue, points.secondValue]),
  );
  return (
    <>
      <SectionHeader title={t('compare.totals')} />
      <FramedPanel>
        <ComparisonBars
          label={t('compare.points')}
          firstValue={first.totalPoints}
          secondValue={second.totalPoints}
        />
        <ComparisonBars
          label={t('compare.models')}
          firstValue={first.modelCount}
          secondValue={second.modelCount}
        />
        <ComparisonBars
          label={t('compare.wounds')}
          firstValue={countWounds(first)}
          secondValue={countWounds(second)}
        />
      </FramedPanel>
      <SectionHeader title={t('compare.byArchetype')} />
      <Card style={layout.stack}>
        {archetypePoints.map((points) => (
          <ComparisonBars key={points.label} {...points} maxValue={maxArchetypePoints} />
        ))}
      </Card>
    </>
  );
}
