import type { ReactElement } from 'react';

import { PlayEntryCard, type PlayEntryCardProps } from '@/components/play/PlayEntryCard';
import { useGameActions, useLostWounds } from '@/hooks/useGameSession';
import { useRuleset } from '@/hooks/useRuleset';

interface TrackedEntryCardProps extends Pick<
  PlayEntryCardProps,
  'entry' | 'warband' | 'onOpenItem'
> {
  listId: string;
}

/** Subscribes to its own entry's wounds, so that a tap re-renders no other card. */
export function TrackedEntryCard({
  listId,
  entry,
  warband,
  onOpenItem,
}: TrackedEntryCardProps): ReactElement {
  const ruleset = useRuleset();
  const lostWounds = useLostWounds(listId, entry.id);
  const { toggleWound } = useGameActions(listId);
  return (
    <PlayEntryCard
      entry={entry}
      warband={warband}
      ruleset={ruleset}
      lostWounds={lostWounds}
      onToggleWound={(wound) => toggleWound(entry.id, wound)}
      onOpenItem={onOpenItem}
    />
  );
}
