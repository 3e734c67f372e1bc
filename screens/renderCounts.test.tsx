import { screen } from '@testing-library/react-native';

import { EntrySummary } from '@/components/editor/EntrySummary';
import { ListCard } from '@/components/lists/ListCard';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { openEntry } from '@/testing/editorActions';
import { buildValidList } from '@/testing/listBuilders';
import { press, renderApp } from '@/testing/renderApp';

/** Adds a helmet to the Captain and returns the props of the `component`s that rendered again. */
async function getRerenderedProps(component) {
  const getProps = () => screen.UNSAFE_getAllByType(component).map((element) => element.props);
  await renderApp({ lists: [buildValidList(), buildValidList({ id: 'other', name: 'Other' })] });
  await press(/^Raiders/);
  await openEntry('Captain');
  const propsBefore = getProps();

  await press(/^Helmet/, 'checkbox');

  // A component that its parent renders again receives a new props object.
  return getProps().filter((props) => !propsBefore.includes(props));
}

describe('toggling an option', () => {
  it('re-renders only that option in the Unit editor', async () => {
    const rerenderedProps = await getRerenderedProps(ChoiceRow);

    expect(rerenderedProps.map((props) => props.title)).toEqual(['Helmet']);
  });

  it('re-renders only that entry in the List editor', async () => {
    const rerenderedProps = await getRerenderedProps(EntrySummary);

    expect(rerenderedProps.map((props) => props.entry.id)).toEqual(['captain']);
  });

  it('re-renders no card on Lists', async () => {
    expect(await getRerenderedProps(ListCard)).toEqual([]);
  });
});
