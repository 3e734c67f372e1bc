import type { ReactElement } from 'react';

import { GameSummaryPanel } from '@/components/play/GameSummaryPanel';
import { useGameActions, useGameSession } from '@/hooks/useGameSession';
import { useRuleset } from '@/hooks/useRuleset';
import { summarizeGame } from '@/logic/gameSession/summarizeGame';
import type { ListEvaluation } from '@/logic/lists/types';

interface TrackedSummaryProps {
  listId: string;
  evaluation: ListEvaluation;
}

/** The only part of Play that subscribes to the whole session. */
export function TrackedSummary({ listId, evaluation }: TrackedSummaryProps): ReactElement {
  const ruleset = useRuleset();
  const session = useGameSession(listId);
  const { setRound } = useGameActions(listId);
  const summary = summarizeGame(evaluation, session, ruleset);
  return <GameSummaryPanel summary={summary} round={session.round} onChangeRound={setRound} />;
}
