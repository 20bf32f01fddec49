export type BottleRoutes = {
  BottleDetail: { bottleId: string };
};
