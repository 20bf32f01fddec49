export type TrainingRoutes = {
  SessionResult: { runId: string };
};
