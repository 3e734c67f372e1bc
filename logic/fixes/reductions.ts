import type { EvaluatedEntry, ResolvedOption } from '../lists/types';
import type { Fix } from './fix';

export function createEntryRemoval(entry: EvaluatedEntry): Fix {
  return { type: 'removeEntry', entry, pointsChange: 0 - entry.cost };
}

export function createQuantityChange(entry: EvaluatedEntry, quantityChange: number): Fix {
  // Adding 0 turns the negative zero of a free entry into zero.
  return {
    type: 'changeQuantity',
    entry,
    quantityChange,
    pointsChange: entry.unitCost * quantityChange + 0,
  };
}

export function createOptionRemoval(entry: EvaluatedEntry, option: ResolvedOption): Fix {
  return {
    type: 'removeOption',
    entry,
    option,
    pointsChange: 0 - option.unitCost * entry.source.quantity,
  };
}

/** Lowers the entry's quantity by `quantity`, or removes the entry when that leaves nothing. */
export function createModelRemoval(entry: EvaluatedEntry, quantity: number): Fix {
  return quantity < entry.source.quantity
    ? createQuantityChange(entry, -quantity)
    : createEntryRemoval(entry);
}

export function sortBySmallestChange(fixes: Fix[]): Fix[] {
  return [...fixes].sort(
    (left, right) => Math.abs(left.pointsChange) - Math.abs(right.pointsChange),
  );
}

/**
 * Returns the edits that save points: first those that clear `excessPoints`, smallest first, then
 * the others, largest first.
 */
export function getPointReductions(entries: EvaluatedEntry[], excessPoints: number): Fix[] {
  const reductions = entries
    .filter((entry) => entry.cost > 0)
    .flatMap((entry) => [
      createModelRemoval(entry, Math.ceil(excessPoints / entry.unitCost)),
      // Removing several models may break a minimum that removing one does not.
      createModelRemoval(entry, 1),
      ...entry.options
        .filter((option) => option.unitCost > 0)
        .map((option) => createOptionRemoval(entry, option)),
    ]);
  const sortedReductions = sortBySmallestChange(reductions);
  return [
    ...sortedReductions.filter((fix) => -fix.pointsChange >= excessPoints),
    ...sortedReductions.filter((fix) => -fix.pointsChange < excessPoints).reverse(),
  ];
}
