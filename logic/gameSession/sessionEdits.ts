import { FIRST_ROUND, MAX_ROUND, type GameSession, type Wound } from './schema';

export const INITIAL_SESSION: GameSession = { round: FIRST_ROUND, lostWounds: {} };

const NO_WOUNDS: readonly Wound[] = [];

/** The result keeps its identity until a wound of `entryId` changes, so a selector can return it. */
export function getLostWounds(session: GameSession, entryId: string): readonly Wound[] {
  return session.lostWounds[entryId] ?? NO_WOUNDS;
}

export function isSameWound(first: Wound, second: Wound): boolean {
  return (
    first.target === second.target &&
    first.modelIndex === second.modelIndex &&
    first.woundIndex === second.woundIndex
  );
}

/** Marks `wound` as lost, or restores it when it is already lost. */
export function toggleWound(session: GameSession, entryId: string, wound: Wound): GameSession {
  const lostWounds = getLostWounds(session, entryId);
  const otherWounds = lostWounds.filter((lostWound) => !isSameWound(lostWound, wound));
  const isLost = otherWounds.length < lostWounds.length;
  const entryWounds = isLost ? otherWounds : [...otherWounds, wound];
  return { ...session, lostWounds: { ...session.lostWounds, [entryId]: entryWounds } };
}

/** Clamps `round` to the range from FIRST_ROUND to MAX_ROUND. */
export function setRound(session: GameSession, round: number): GameSession {
  return { ...session, round: Math.min(Math.max(round, FIRST_ROUND), MAX_ROUND) };
}

/** A game is in progress once it is past the first round or has a lost wound. */
export function isGameInProgress(session: GameSession): boolean {
  return (
    session.round > FIRST_ROUND ||
    Object.values(session.lostWounds).some((wounds) => wounds.length > 0)
  );
}
