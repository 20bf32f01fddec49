import { enterText, pressButton, pressByRole } from './interactions';

export async function searchLexicon(query: string) {
  await pressByRole('tab', 'Lexicon');
  await enterText('Search 352 notes', query);
}

export async function openCard(term: string) {
  await searchLexicon(term);
  await pressButton(new RegExp(`^${term}(, used)?$`));
}
