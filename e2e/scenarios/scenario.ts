import type { Page } from '@playwright/test';

import type { AppDriver } from '../support/createAppDriver';

/** Navigates through the app and calls captureState in each state that is worth checking. */
export type Scenario = (context: {
  app: AppDriver;
  page: Page;
  captureState: (name: string) => Promise<void>;
}) => Promise<void>;
