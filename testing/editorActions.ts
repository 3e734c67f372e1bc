import { screen } from '@testing-library/react-native';

import type { WarbandList } from '@/logic/lists/types';

import { press, renderApp, type RenderedApp } from './renderApp';

export function openEditor(list: WarbandList): Promise<RenderedApp> {
  return renderApp({ lists: [list], url: `/lists/${list.id}` });
}

/** Opens the Unit editor from the List editor, by the start of the entry's title. */
export function openEntry(title: string): Promise<void> {
  return press(new RegExp(`^${title}`));
}

export async function recruitProfile(profileName: string): Promise<void> {
  await press('Recruit');
  await press(new RegExp(`^${profileName}`));
}

export function openValidation(): Promise<void> {
  return press(/^(Valid|Warnings|Invalid)\. /);
}

/** Returns the visible texts that match `pattern`, in screen order. */
export function getTexts(pattern: RegExp): string[] {
  return screen.getAllByText(pattern).map((element) => String(element.props.children));
}
