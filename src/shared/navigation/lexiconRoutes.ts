import type { FamilyId } from '../../domain/lexicon/lexicon';

export type LexiconRoutes = {
  FamilyDetail: { familyId: FamilyId };
  CardDetail: { cardId: string };
};
