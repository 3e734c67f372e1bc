import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { buildList, buildValidList } from '@/testing/listBuilders';
import { readStoredLists } from '@/testing/readStoredLists';
import { press, renderApp, type RenderedApp } from '@/testing/renderApp';
import { failInserts } from '@/testing/sqlConnection';
import { createMutationArbitrary, TRANSFER_PROPERTY_OPTIONS } from '@/testing/transferArbitraries';
import { buildBackupText } from '@/testing/transferBuilders';

const reserves = buildList({ id: 'reserves', name: 'Reserves' });
const backupText = buildBackupText([buildValidList({ notes: 'Flank left' }), reserves]);

async function chooseFile(app: RenderedApp, text: string, byteCount = text.length): Promise<void> {
  const file = { byteCount, readText: async () => text };
  jest.mocked(app.services.pickFile).mockResolvedValueOnce(file);
  await press(/^Choose (another )?file$/);
}

it.each([
  ['is read', backupText.length],
  ['is too large to read', Number.MAX_SAFE_INTEGER],
])('deletes the cached copy of a file that %s', async (_, byteCount) => {
  const file = { byteCount, readText: async () => backupText, deleteCopy: jest.fn() };
  await renderApp({ url: '/restore', services: { pickFile: async () => file } });

  await press('Choose file');

  expect(file.deleteCopy).toHaveBeenCalledTimes(1);
});

describe('the preview', () => {
  it('shows the lists, revalidated, and stores nothing', async () => {
    const app = await renderApp({ url: '/restore' });

    await chooseFile(app, backupText);

    expect(screen.getByText('2 lists to add')).toBeOnTheScreen();
    expect(screen.getByText('Backup of March 14, 2026')).toBeOnTheScreen();
    expect(screen.getByText('190/200')).toBeOnTheScreen();
    expect(await readStoredLists(app)).toEqual([]);
  });

  it('separates copies from skipped lists', async () => {
    const app = await renderApp({ url: '/restore', lists: [buildList(), reserves] });

    await chooseFile(app, backupText);

    const rows = screen.getAllByText(/^(New lists|Added as|Already on|Raiders|Reserves)/);
    expect(rows.map((row) => row.props.children)).toEqual([
      'Added as copies',
      'Raiders (copy)',
      'Already on this device',
      'Reserves',
    ]);
  });

  it('notes another data version', async () => {
    const app = await renderApp({ url: '/restore' });

    await chooseFile(app, buildBackupText([buildValidList({ dataVersion: 2 })]));

    expect(screen.getByText(/built with another version of the rules/)).toBeOnTheScreen();
  });

  it('explains a backup without lists', async () => {
    const app = await renderApp({ url: '/restore' });

    await chooseFile(app, buildBackupText([]));

    expect(screen.getByText('This backup holds no lists.')).toBeOnTheScreen();
  });

  it('remains when the player cancels picking another file', async () => {
    const app = await renderApp({ url: '/restore' });
    await chooseFile(app, backupText);

    await press('Choose another file');

    expect(screen.getByText('2 lists to add')).toBeOnTheScreen();
  });
});

describe('confirming', () => {
  it('stores the lists with their notes and recomputed costs', async () => {
    const app = await renderApp({ url: '/restore' });
    await chooseFile(app, backupText.replace('"notes"', '"totalPoints":1,"notes"'));

    await press('Restore 2 lists');

    expect(screen.getByText('2 lists restored')).toBeOnTheScreen();
    expect(await readStoredLists(app)).toMatchObject([
      { name: 'Raiders', notes: 'Flank left', totalPoints: 190, status: 'valid' },
      { name: 'Reserves', totalPoints: 0, status: 'invalid' },
    ]);
  });

  it('leaves a stored list of the same id unchanged', async () => {
    const app = await renderApp({ url: '/restore', lists: [buildList()] });
    await chooseFile(app, backupText);

    await press('Restore 2 lists');

    expect(await readStoredLists(app)).toContainEqual(buildList());
  });

  it('offers nothing the second time, even in another language', async () => {
    const firstApp = await renderApp({ url: '/restore', lists: [buildList()] });
    await chooseFile(firstApp, backupText);
    await press('Restore 2 lists');
    const app = await firstApp.restart({
      url: '/restore',
      services: {
        getDeviceLocale: () => ({ languageTag: 'fr-FR', regionCode: 'FR' }),
        pickFile: async () => ({ byteCount: backupText.length, readText: async () => backupText }),
      },
    });

    await press('Choisir un fichier');

    expect(screen.getByText('Rien à ajouter')).toBeOnTheScreen();
    expect(await readStoredLists(app)).toHaveLength(3);
  });

  it('stores no list when part of the write fails', async () => {
    const app = await renderApp({ url: '/restore' });
    await chooseFile(app, backupText);
    await failInserts(app.services.sqlConnection, 'entries');

    await press('Restore 2 lists');

    expect(screen.getByText(/nothing was added/)).toBeOnTheScreen();
    expect(await readStoredLists(app)).toEqual([]);
  });

  it('leads back to Lists', async () => {
    const app = await renderApp({ url: '/restore' });
    await chooseFile(app, backupText);
    await press('Restore 2 lists');

    await press('Back to lists');

    expect(app.getPathname()).toBe('/');
  });
});

describe('a bad file', () => {
  it.each([
    ['Empty file', ''],
    ['Not a Musterhorn backup', '{"roster":{"forces":[]}}'],
    ['Damaged backup', backupText.slice(0, 300)],
    ['Update Musterhorn', backupText.replace('"version":1', '"version":2')],
    ['List 2 in this backup cannot be read', backupText.replace('"Reserves"', '""')],
  ])('shows "%s" and stores nothing', async (title, text) => {
    const app = await renderApp({ url: '/restore' });

    await chooseFile(app, text);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(await readStoredLists(app)).toEqual([]);
  });

  it('states the size limit', async () => {
    const app = await renderApp({ url: '/restore' });

    await chooseFile(app, backupText, 30_000_000);

    expect(screen.getByText(/at most 20 MB/)).toBeOnTheScreen();
  });

  it('reports a failed picker', async () => {
    await renderApp({ url: '/restore', services: { pickFile: () => Promise.reject(new Error()) } });

    await press('Choose file');

    expect(screen.getByText('Could not open the file')).toBeOnTheScreen();
  });

  it('never crashes or stores anything unconfirmed, however it is mutated', async () => {
    const app = await renderApp({ url: '/restore' });
    const property = fc.asyncProperty(createMutationArbitrary(backupText), async (text) => {
      await chooseFile(app, text);

      expect(screen.getByRole('button', { name: /^Choose (another )?file$/ })).toBeEnabled();
      expect(await readStoredLists(app)).toEqual([]);
    });

    await fc.assert(property, { ...TRANSFER_PROPERTY_OPTIONS, numRuns: 30 });
  });
});
