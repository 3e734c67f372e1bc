import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildEntry } from '@/testing/listBuilders';
import { BASE_STATS, buildProfile } from '@/testing/rulesetBuilders';

import { evaluateEntry } from '../lists/evaluateEntry';
import { getModelStates, getMountStates } from './modelStates';

const mountedCaptain = evaluateEntry(
  buildEntry('captain', { mountId: 'warhorse' }),
  fixtureRuleset,
);

it('has a state for each of quantity × modelsPerEntry models', () => {
  const hounds = evaluateEntry(buildEntry('hound-pack', { quantity: 2 }), fixtureRuleset);

  expect(getModelStates(hounds, [])).toHaveLength(6);
});

it('keeps a model with W 2 in action after one lost wound', () => {
  const states = getModelStates(mountedCaptain, [
    { target: 'model', modelIndex: 0, woundIndex: 1 },
  ]);

  expect(states).toMatchObject([
    { wounds: [{ isLost: false }, { isLost: true }], isOutOfAction: false },
  ]);
});

it('gives a model with W 0 one wound', () => {
  const profile = buildProfile('wisp', 'Wisp', { stats: { ...BASE_STATS, W: 0 } });

  const states = getModelStates({ ...mountedCaptain, profile }, []);

  expect(states).toMatchObject([{ wounds: [{ isLost: false }], isOutOfAction: false }]);
});

it('tracks a mount separately from its rider', () => {
  const lostWounds = [{ target: 'mount', modelIndex: 0, woundIndex: 0 } as const];

  expect(getMountStates(mountedCaptain, lostWounds)).toMatchObject([{ isOutOfAction: true }]);
  expect(getModelStates(mountedCaptain, lostWounds)).toMatchObject([
    { wounds: [{ isLost: false }, { isLost: false }] },
  ]);
});

it('has no states for an entry whose profile was removed', () => {
  expect(getModelStates(evaluateEntry(buildEntry('removed'), fixtureRuleset), [])).toEqual([]);
});
