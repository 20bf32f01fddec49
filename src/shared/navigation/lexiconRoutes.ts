export type LexiconRoutes = {
  CardDetail: { cardId: string };
};
