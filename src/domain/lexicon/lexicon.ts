import { CARDS_BY_FAMILY_ID } from '../../content/cards';
import familyRecords from '../../content/families.json';
import { removeDuplicates } from '../collections/arrays';

export type FamilyId = keyof typeof CARDS_BY_FAMILY_ID;

export interface Family {
  id: FamilyId;
  name: string;
  order: number;
}

export interface LexiconCard {
  id: string;
  term: string;
  familyId: FamilyId;
  definition: string;
  whereMet: string;
  nearbyIds: string[];
  aliases: string[];
}

export function getFamily(familyId: FamilyId): Family {
  return { id: familyId, ...familyRecords[familyId] };
}

export const FAMILIES: readonly Family[] = (
  Object.keys(CARDS_BY_FAMILY_ID) as FamilyId[]
)
  .map(getFamily)
  .sort((first, second) => first.order - second.order);

export const CARDS: readonly LexiconCard[] = FAMILIES.flatMap((family) =>
  CARDS_BY_FAMILY_ID[family.id].map((card) => ({
    ...card,
    familyId: family.id,
  })),
);

const cardsById = new Map(CARDS.map((card) => [card.id, card]));

export function isCardId(text: string): boolean {
  return cardsById.has(text);
}

export function getCard(cardId: string): LexiconCard {
  const card = cardsById.get(cardId);
  if (card === undefined) {
    throw new Error(`cardId "${cardId}" is not in the lexicon`);
  }
  return card;
}

export function listFamilyCards(familyId: FamilyId): LexiconCard[] {
  return CARDS.filter((card) => card.familyId === familyId);
}

/** Returns the distinct family ids of cardIds, in order of first occurrence. */
export function listFamilyIds(cardIds: readonly string[]): FamilyId[] {
  return removeDuplicates(cardIds.map((cardId) => getCard(cardId).familyId));
}
