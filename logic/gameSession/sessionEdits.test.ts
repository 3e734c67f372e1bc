import type { Wound } from './schema';
import {
  getLostWounds,
  INITIAL_SESSION,
  isGameInProgress,
  setRound,
  toggleWound,
} from './sessionEdits';

const firstWound: Wound = { target: 'model', modelIndex: 0, woundIndex: 0 };

describe('toggleWound', () => {
  it('records a lost wound under its entry', () => {
    const session = toggleWound(INITIAL_SESSION, 'captain', firstWound);

    expect(session.lostWounds).toEqual({
      captain: [{ target: 'model', modelIndex: 0, woundIndex: 0 }],
    });
  });

  it('restores a wound that is toggled twice', () => {
    const session = toggleWound(INITIAL_SESSION, 'captain', firstWound);

    expect(getLostWounds(toggleWound(session, 'captain', firstWound), 'captain')).toEqual([]);
  });

  it('keeps the identity of the wounds of other entries', () => {
    const before = toggleWound(INITIAL_SESSION, 'captain', firstWound);

    const after = toggleWound(before, 'archer', firstWound);

    expect(getLostWounds(after, 'captain')).toBe(getLostWounds(before, 'captain'));
  });
});

describe('setRound', () => {
  it.each([
    [0, 1],
    [3, 3],
    [100, 99],
  ])('stores round %i as %i', (round, expectedRound) => {
    expect(setRound(INITIAL_SESSION, round).round).toBe(expectedRound);
  });
});

describe('isGameInProgress', () => {
  it('is true after the first round', () => {
    expect(isGameInProgress({ round: 2, lostWounds: {} })).toBe(true);
  });

  it('is true with a lost wound', () => {
    expect(isGameInProgress({ round: 1, lostWounds: { captain: [firstWound] } })).toBe(true);
  });

  it('is false in the first round once every wound is restored', () => {
    expect(isGameInProgress({ round: 1, lostWounds: { captain: [] } })).toBe(false);
  });
});
