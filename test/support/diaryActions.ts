import { screen, within } from '@testing-library/react-native';

import { listEntries } from '../../src/db/repositories/entryRepository';
import {
  enterText,
  pressButton,
  pressByRole,
  pressElement,
} from './interactions';

export async function startEntry(subject: string) {
  await pressButton(/^Write (a|your first) smell$/);
  await enterText('What did you smell?', subject);
}

/** Adds a lexicon card through the picker of the open editor. */
export async function addNote(term: string) {
  await pressButton('Add a note');
  await enterText(/^Search \d+ notes$/, term);
  await pressByRole('checkbox', term);
  await pressButton('Done');
}

export async function openFirstEntry() {
  const [card] = await screen.findAllByTestId('entry-card');
  await pressElement(card);
}

export function getCarousel() {
  return within(screen.getByTestId('resurfacing-carousel'));
}

export function listStoredEntries(database) {
  return listEntries(database, {}, { offset: 0, limit: 100 });
}
