import { act, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import * as fc from 'fast-check';
import { Linking } from 'react-native';

import { redirectSystemPath } from '@/logic/transfer/redirectSystemPath';
import { buildShareLink } from '@/logic/transfer/shareLink';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';
import { readStoredLists } from '@/testing/readStoredLists';
import { press, renderApp, typeText, type RenderedApp } from '@/testing/renderApp';
import { failInserts } from '@/testing/sqlConnection';
import { createMutationArbitrary, TRANSFER_PROPERTY_OPTIONS } from '@/testing/transferArbitraries';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));

const link = buildShareLink(buildValidList());

function getLinkUrl(shareLink: string): string {
  return redirectSystemPath({ path: shareLink });
}

/** With a null `url`, the router asks the operating system for the URL that launched the app. */
function launchWithLink(shareLink: string): Promise<RenderedApp> {
  jest.mocked(getLinkingURL).mockReturnValue(shareLink);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(shareLink);
  return renderApp({ url: null });
}

describe('a link opened on a cold start', () => {
  it('shows the revalidated list and stores nothing', async () => {
    const app = await launchWithLink(link);

    expect(screen.getByText('Raiders')).toBeOnTheScreen();
    expect(screen.getByText('190/200')).toBeOnTheScreen();
    expect(screen.getByText('Valid')).toBeOnTheScreen();
    expect(screen.getByText('2× Spearman')).toBeOnTheScreen();
    expect(await readStoredLists(app)).toEqual([]);
  });

  it('has Lists behind it', async () => {
    const app = await launchWithLink(link);

    await act(async () => router.back());

    expect(app.getPathname()).toBe('/');
  });

  it.each([
    ['Incomplete link', link.slice(0, 100)],
    ['Damaged link', link.slice(0, 60) + link.slice(68)],
    ['Update Musterhorn', link.replace('&v=1', '&v=2')],
  ])('shows "%s" and stores nothing', async (title, badLink) => {
    const app = await launchWithLink(badLink);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(await readStoredLists(app)).toEqual([]);
  });

  it('offers pasting when it is incomplete', async () => {
    await launchWithLink(link.slice(0, 100));

    await press('Paste a link');

    expect(screen.getByLabelText('Shared link')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it.each([
    [0, /Built with older rules/],
    [2, /Built with newer rules/],
  ])('notes data version %i on a phone with version 1', async (dataVersion, message) => {
    await renderApp({ url: getLinkUrl(buildShareLink(buildValidList({ dataVersion }))) });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('notes a list that the player already has', async () => {
    await renderApp({ url: getLinkUrl(link), lists: [buildValidList()] });

    expect(screen.getByText(/You already have this list/)).toBeOnTheScreen();
  });

  it('names and flags an unknown profile', async () => {
    const list = buildList({ entries: [buildEntry('old-guard')] });

    await renderApp({ url: getLinkUrl(buildShareLink(list)) });

    expect(screen.getByText('The current rules do not include Old Guard.')).toBeOnTheScreen();
  });

  it('changes when a second link arrives', async () => {
    await renderApp({ url: getLinkUrl(link) });
    const secondLink = buildShareLink(buildList({ name: 'Reserves' }));

    await act(async () => router.navigate(getLinkUrl(secondLink)));

    expect(screen.getByText('Reserves')).toBeOnTheScreen();
  });
});

describe('adding', () => {
  it('stores the list, recomputed, and opens it', async () => {
    const app = await renderApp({ url: getLinkUrl(link) });

    await press('Add to my lists');

    const lists = await readStoredLists(app);
    expect(lists).toMatchObject([{ name: 'Raiders', totalPoints: 190, status: 'valid' }]);
    expect(app.getPathname()).toBe(`/lists/${lists[0].id}`);
  });

  it('leaves only Lists behind the editor', async () => {
    const app = await renderApp({ url: '/import' });
    await typeText('Shared link', link);
    await press('Preview');
    await press('Add to my lists');

    await press('Back');

    expect(app.getPathname()).toBe('/');
  });

  it('can be repeated after a failed write', async () => {
    const app = await renderApp({ url: getLinkUrl(link) });
    const allowInserts = await failInserts(app.services.sqlConnection, 'entries');
    await press('Add to my lists');
    expect(screen.getByText(/nothing was added/)).toBeOnTheScreen();
    await allowInserts();

    await press('Add to my lists');

    expect(await readStoredLists(app)).toHaveLength(1);
  });
});

describe('pasting', () => {
  it('previews the link inside a chat message', async () => {
    await renderApp({ url: '/import' });
    await typeText('Shared link', `My list for Saturday:\n${link}. See you!`);

    await press('Preview');

    expect(screen.getByText('190/200')).toBeOnTheScreen();
  });

  it('previews the clipboard with one tap', async () => {
    const app = await renderApp({ url: '/import' });
    jest.mocked(app.services.clipboard.getText).mockResolvedValue(link);

    await press('Paste');

    expect(screen.getByText('190/200')).toBeOnTheScreen();
  });

  it('keeps the typed text when the clipboard is empty', async () => {
    await renderApp({ url: '/import' });
    await typeText('Shared link', 'musterhorn');

    await press('Paste');

    expect(screen.getByText(/Nothing to paste/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('musterhorn')).toBeOnTheScreen();
  });

  it.each([
    [/Paste a link that starts with/, 'See you on Saturday'],
    [/This link was cut short/, link.slice(0, 100)],
  ])('shows %s under the field', async (message, text) => {
    await renderApp({ url: '/import' });
    await typeText('Shared link', text);

    await press('Preview');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

it('never crashes or stores anything unconfirmed, however a link is mutated', async () => {
  const app = await renderApp({ url: getLinkUrl(link) });
  const payload = new URL(link).searchParams.get('list');
  const property = fc.asyncProperty(createMutationArbitrary(payload), async (list) => {
    await act(async () => router.setParams({ list }));

    expect(screen.getByText(/^(Raiders|Damaged link)$/)).toBeOnTheScreen();
    expect(await readStoredLists(app)).toEqual([]);
  });

  await fc.assert(property, { ...TRANSFER_PROPERTY_OPTIONS, numRuns: 30 });
});
