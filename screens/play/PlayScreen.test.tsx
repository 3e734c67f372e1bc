import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { GameSummaryPanel } from '@/components/play/GameSummaryPanel';
import { PlayEntryCard } from '@/components/play/PlayEntryCard';
import { Screen } from '@/components/ui/Screen';
import { removeEntry, setQuantity } from '@/logic/lists/entryEdits';
import type { WarbandList } from '@/logic/lists/types';
import { fixtureRulesetData } from '@/testing/fixtureRuleset';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';
import { advanceTime, press, renderApp, type RenderedApp } from '@/testing/renderApp';
import { failInserts } from '@/testing/sqlConnection';

const PLAY_URL = '/lists/raiders/play';

function renderPlay(list: WarbandList = buildValidList()): Promise<RenderedApp> {
  return renderApp({ lists: [list], url: PLAY_URL });
}

function toggleWound(modelName: string, woundNumber: number = 1): Promise<void> {
  return press(`${modelName}, wound ${woundNumber} lost`, 'checkbox');
}

function getLostWoundLabels(): string[] {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map((heart) => heart.props.accessibilityLabel);
}

describe('wounds', () => {
  it('counts a lost model of a group and its points', async () => {
    await renderPlay();

    await toggleWound('Archer 2');

    expect(screen.getByText('5 of 6 standing')).toBeOnTheScreen();
    expect(screen.getByText('27 pts lost')).toBeOnTheScreen();
  });

  it('restores a wound on a second tap', async () => {
    await renderPlay();

    await toggleWound('Archer 2');
    await toggleWound('Archer 2');

    expect(screen.getByText('6 of 6 standing')).toBeOnTheScreen();
  });

  it('keeps a model with W 2 in action after one wound', async () => {
    await renderPlay();

    await toggleWound('Captain', 2);

    expect(screen.getByText('6 of 6 standing')).toBeOnTheScreen();
  });

  it('marks a rider and its mount out of action after the last wound of the rider', async () => {
    await renderPlay();

    await toggleWound('Captain', 2);
    await toggleWound('Captain', 1);

    expect(screen.getAllByText('Out of action')).toHaveLength(2);
  });

  it('does not count a lost mount as a lost model', async () => {
    await renderPlay();

    await toggleWound('Warhorse');

    expect(screen.getByText('Out of action')).toBeOnTheScreen();
    expect(screen.getByText('6 of 6 standing')).toBeOnTheScreen();
  });

  it('tracks each model of a profile with modelsPerEntry 3', async () => {
    await renderPlay(buildList({ entries: [buildEntry('hound-pack', { quantity: 2 })] }));

    await toggleWound('Hound Pack 6');

    expect(screen.getByText('5 of 6 standing')).toBeOnTheScreen();
  });

  it('leaves the list unchanged', async () => {
    const app = await renderPlay();

    await toggleWound('Archer 1');

    expect(app.listStore.getState().lists.get('raiders')).toEqual(buildValidList());
  });

  it('re-renders only the tapped card and the summary', async () => {
    // A component that its parent renders again receives a new props object.
    const getProps = (): object[] =>
      [
        screen.UNSAFE_getAllByType(Screen).at(-1)!,
        screen.UNSAFE_getByType(GameSummaryPanel),
        ...screen.UNSAFE_getAllByType(PlayEntryCard),
      ].map((element) => element.props);
    await renderPlay();
    const propsBefore = getProps();

    await toggleWound('Spearman 1');

    const [playScreen, summary, captain, spearman, archer] = getProps().map(
      (props, index) => props !== propsBefore[index],
    );
    expect({ playScreen, summary, captain, spearman, archer }).toEqual({
      playScreen: false,
      summary: true,
      captain: false,
      spearman: true,
      archer: false,
    });
  });
});

describe('rout threshold', () => {
  it('counts down the losses', async () => {
    await renderPlay();

    await toggleWound('Archer 1');

    expect(screen.getByText('1 loss from a rout test')).toBeOnTheScreen();
  });

  it('reports a test due at 25 percent of 6 models, rounded up', async () => {
    await renderPlay();

    await toggleWound('Archer 1');
    await toggleWound('Spearman 1');

    expect(screen.getByText('Rout test due')).toBeOnTheScreen();
  });

  it('is hidden when the ruleset has none', async () => {
    const ruleset = { ...fixtureRulesetData.ruleset, routThresholdPercent: undefined };
    const services = { rulesetData: { ...fixtureRulesetData, ruleset } };

    await renderApp({ lists: [buildValidList()], url: PLAY_URL, services });

    expect(screen.getByText('6 of 6 standing')).toBeOnTheScreen();
    expect(screen.queryByText(/rout test/i)).toBeNull();
  });
});

describe('storage', () => {
  it('starts no game when Play is only opened', async () => {
    const app = await renderPlay();

    expect(app.gameSessionStore.getState().sessions.size).toBe(0);
  });

  it('restores the wounds and the round after a restart', async () => {
    const app = await renderPlay();
    await toggleWound('Archer 3');
    await press('Next round');

    const restartedApp = await app.restart({ url: PLAY_URL });

    expect(getLostWoundLabels()).toEqual(['Archer 3, wound 1 lost']);
    expect(restartedApp.gameSessionStore.getState().sessions.get('raiders')?.round).toBe(2);
  });

  it('keeps the wounds of the remaining models when the list is edited', async () => {
    const app = await renderPlay();
    await toggleWound('Spearman 1');
    await toggleWound('Archer 1');
    await toggleWound('Archer 3');

    act(() => {
      const { editList } = app.listStore.getState();
      editList('raiders', (list) => setQuantity(removeEntry(list, 'spearman'), 'archer', 2));
    });
    await app.restart({ url: PLAY_URL });

    expect(getLostWoundLabels()).toEqual(['Archer 1, wound 1 lost']);
    expect(screen.getByText('2 of 3 standing')).toBeOnTheScreen();
  });

  it('does not copy the game to a duplicate', async () => {
    const app = await renderPlay();
    await toggleWound('Archer 1');

    act(() => app.listStore.getState().duplicateList('raiders', '(copy)'));
    const restartedApp = await app.restart();

    expect([...restartedApp.gameSessionStore.getState().sessions.keys()]).toEqual(['raiders']);
  });

  it('keeps a wound and offers a retry when the write fails', async () => {
    const app = await renderPlay();
    await failInserts(app.services.sqlConnection, 'game_sessions');

    await toggleWound('Archer 1');

    expect(getLostWoundLabels()).toEqual(['Archer 1, wound 1 lost']);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('End game', () => {
  it('is disabled before the game starts', async () => {
    await renderPlay();

    expect(screen.getByRole('button', { name: 'End game' })).toBeDisabled();
  });

  it('resets the trackers after a confirmation', async () => {
    await renderPlay();
    await toggleWound('Archer 1');
    await press('Next round');

    await press('End game');
    await press('End and reset');

    expect(getLostWoundLabels()).toEqual([]);
    expect(screen.getByRole('button', { name: 'Previous round' })).toBeDisabled();
  });

  it('keeps the game when the confirmation is declined', async () => {
    await renderPlay();
    await toggleWound('Archer 1');

    await press('End game');
    await press('Keep playing');

    expect(getLostWoundLabels()).toEqual(['Archer 1, wound 1 lost']);
  });
});

describe('keep-awake', () => {
  function countWakeLocks({ services }: RenderedApp): number {
    const { results } = jest.mocked(services.keepScreenAwake).mock;
    return results.filter(({ value: release }) => release.mock.calls.length === 0).length;
  }

  it('is on while Play has focus', async () => {
    expect(countWakeLocks(await renderPlay())).toBe(1);
  });

  it('is off while another screen covers Play', async () => {
    const app = await renderPlay();

    act(() => router.push('/browse'));
    await advanceTime();

    expect(countWakeLocks(app)).toBe(0);
  });
});
