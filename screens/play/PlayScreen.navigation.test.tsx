import { screen } from '@testing-library/react-native';

import { openEditor } from '@/testing/editorActions';
import { buildValidList } from '@/testing/listBuilders';
import { press, renderApp, type RenderedApp } from '@/testing/renderApp';

const PLAY_URL = '/lists/raiders/play';

async function renderListsWithGame(): Promise<RenderedApp> {
  const app = await renderApp({ lists: [buildValidList()], url: PLAY_URL });
  await press('Next round');
  return app.restart({ url: '/' });
}

it('opens in one tap from the editor', async () => {
  const app = await openEditor(buildValidList());

  await press('Play');

  expect(app.getPathname()).toBe(PLAY_URL);
});

it('opens in one tap from the menu of a list', async () => {
  const app = await renderApp({ lists: [buildValidList()] });
  await press('Actions for Raiders');

  await press('Play');

  expect(app.getPathname()).toBe(PLAY_URL);
});

it('shows no game on Lists before one starts', async () => {
  await renderApp({ lists: [buildValidList()] });

  expect(screen.queryByText('Game in progress')).toBeNull();
});

it('shows a game in progress on Lists', async () => {
  await renderListsWithGame();

  expect(screen.getByText('Game in progress')).toBeOnTheScreen();
});

it('resumes a game from Lists', async () => {
  const app = await renderListsWithGame();

  await press(/Game in progress/);

  expect(app.getPathname()).toBe(PLAY_URL);
  expect(screen.getByRole('button', { name: 'Previous round' })).toBeEnabled();
});
