import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeFileService } from '../../dev/fakes/createFakeFileService';
import { createFakeNotificationScheduler } from '../../dev/fakes/createFakeNotificationScheduler';
import { App } from '../../src/App';
import type { Database } from '../../src/db/database';
import { upsertEntries } from '../../src/db/repositories/entryRepository';
import { upsertSingleton } from '../../src/db/repositories/singletonRepository';
import type { Entry } from '../../src/domain/diary/entry';
import {
  createDefaultSettings,
  type Settings,
} from '../../src/domain/settings/settings';
import type { PermissionStatus } from '../../src/services/notificationScheduler';
import type { RegionalSettings, Services } from '../../src/services/services';
import { flushUpdates } from './interactions';
import { openTestDatabase } from './sqliteConnection';

interface RenderOptions {
  now?: string;
  timeZone?: string;
  entries?: Entry[];
  settings?: Partial<Settings>;
  regionalSettings?: Partial<RegionalSettings>;
  /** Inserts other records, after entries. */
  seedDatabase?: (database: Database) => Promise<void>;
  permissionStatus?: PermissionStatus;
  serviceOverrides?: Partial<Services>;
}

function mockAppState() {
  const listeners = new Set<(status: string) => void>();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return listeners;
}

/** Renders the whole app on an in-memory SQLite database. The default date is Thursday 14 October 2027. */
export async function renderApp({
  now = '2027-10-14T10:00:00+01:00',
  timeZone = 'Europe/London',
  entries = [],
  settings,
  regionalSettings,
  seedDatabase,
  permissionStatus = 'undetermined',
  serviceOverrides,
}: RenderOptions = {}) {
  const { connection, database } = await openTestDatabase();
  await upsertEntries(database, entries);
  if (settings) {
    await upsertSingleton(database, 'settings', {
      ...createDefaultSettings(now),
      ...settings,
    });
  }
  await seedDatabase?.(database);

  const appStateListeners = mockAppState();
  const clock = createFakeClock(now, timeZone);
  const notificationScheduler = createFakeNotificationScheduler(
    clock,
    permissionStatus,
  );
  const fileService = createFakeFileService();
  const services: Services = {
    fileService,
    notificationScheduler,
    openDatabase: async () => database,
    clock,
    getRegionalSettings: () => ({
      uses24HourClock: true,
      decimalSeparator: '.',
      currencySymbol: '£',
      ...regionalSettings,
    }),
    ...serviceOverrides,
  };

  async function launchApp() {
    render(<App services={services} />);
    await flushUpdates();
  }

  /** Simulates a kill: only the database and the fakes keep their state. */
  async function relaunchApp() {
    screen.unmount();
    await launchApp();
  }

  /** Returns the app to the foreground, after moving the clock to timestamp if given. */
  async function foregroundApp(timestamp?: string) {
    if (timestamp) {
      clock.setTime(timestamp);
    }
    act(() => appStateListeners.forEach((listener) => listener('active')));
    await flushUpdates();
  }

  await launchApp();
  return {
    connection,
    database,
    clock,
    fileService,
    notificationScheduler,
    launchApp,
    relaunchApp,
    foregroundApp,
  };
}
