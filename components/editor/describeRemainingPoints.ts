import type { TFunction } from 'i18next';

/** Returns text such as "42 left" or "22 over". */
export function describeRemainingPoints(
  totalPoints: number,
  pointsBudget: number,
  t: TFunction,
): string {
  return totalPoints > pointsBudget
    ? t('editor.pointsOver', { points: totalPoints - pointsBudget })
    : t('editor.pointsLeft', { count: pointsBudget - totalPoints });
}
