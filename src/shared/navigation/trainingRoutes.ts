export type TrainingRoutes = {
  /** Resumes the session's run if one is in progress. shelfId overrides the default shelf of a new run. */
  SessionRunner: { sessionDefId: string; shelfId?: number };
  SessionResult: { runId: string };
  PantryShelfList: undefined;
  PantryShelfEditor: { shelfId: number };
};
