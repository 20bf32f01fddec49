export type BottleRoutes = {
  BottleDetail: { bottleId: string };
  BottleCreate: undefined;
  BottleEdit: { bottleId: string };
  WearList: { bottleId: string };
};
