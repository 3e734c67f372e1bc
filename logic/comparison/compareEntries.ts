import { hasOption } from '../lists/optionEdits';
import type { EvaluatedEntry, ResolvedOption } from '../lists/types';

export type EntryDifference =
  | { type: 'added' | 'removed'; entry: EvaluatedEntry }
  | { type: 'changed'; entry: EvaluatedEntry; previousEntry: EvaluatedEntry };

/** Returns the options that `entry` has and `otherEntry` lacks. */
export function getExtraOptions(
  entry: EvaluatedEntry,
  otherEntry: EvaluatedEntry,
): ResolvedOption[] {
  return entry.options.filter((option) => !hasOption(otherEntry.source, option));
}

function hasSameProfile(left: EvaluatedEntry, right: EvaluatedEntry): boolean {
  return left.source.profileId === right.source.profileId;
}

function hasSameContent(left: EvaluatedEntry, right: EvaluatedEntry): boolean {
  return (
    hasSameProfile(left, right) &&
    left.source.quantity === right.source.quantity &&
    left.source.modelName === right.source.modelName &&
    left.isWarleader === right.isWarleader &&
    left.options.length === right.options.length &&
    getExtraOptions(left, right).length === 0
  );
}

/** Removes the first element of `entries` that satisfies `isMatch`, and returns it. */
function extractEntry(
  entries: EvaluatedEntry[],
  isMatch: (entry: EvaluatedEntry) => boolean,
): EvaluatedEntry | undefined {
  const index = entries.findIndex(isMatch);
  return index === -1 ? undefined : entries.splice(index, 1)[0];
}

/**
 * Returns what turns `firstEntries` into `secondEntries`, ignoring ids and order. Identical entries
 * are paired first, then the remaining entries of each profile.
 */
export function compareEntries(
  firstEntries: EvaluatedEntry[],
  secondEntries: EvaluatedEntry[],
): EntryDifference[] {
  const unpairedEntries = [...firstEntries];
  const differingEntries = secondEntries.filter(
    (entry) => !extractEntry(unpairedEntries, (candidate) => hasSameContent(candidate, entry)),
  );
  const differences = differingEntries.map((entry): EntryDifference => {
    const previousEntry = extractEntry(unpairedEntries, (candidate) =>
      hasSameProfile(candidate, entry),
    );
    return previousEntry ? { type: 'changed', entry, previousEntry } : { type: 'added', entry };
  });
  return [...differences, ...unpairedEntries.map((entry) => ({ type: 'removed' as const, entry }))];
}
