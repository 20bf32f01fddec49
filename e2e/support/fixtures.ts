import { test as baseTest, expect } from '@playwright/test';

import { createAppDriver, type AppDriver } from './createAppDriver';

/** Provides `app`, and fails the test on any console error or request to another origin. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: [
    async ({ page, context, baseURL }, runTest) => {
      const errorMessages: string[] = [];
      const requestOrigins = new Set<string>();
      page.on('pageerror', (error) => errorMessages.push(error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') {
          errorMessages.push(message.text());
        }
      });
      context.on('request', (request) =>
        requestOrigins.add(new URL(request.url()).origin),
      );

      await runTest(createAppDriver(page));

      expect(errorMessages).toEqual([]);
      expect([...requestOrigins]).toEqual([baseURL]);
    },
    { auto: true },
  ],
});

export { expect };
