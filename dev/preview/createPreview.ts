import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Database, SqlExecutor } from '../../src/db/database';
import { initializeDatabase } from '../../src/db/initializeDatabase';
import { replaceTables } from '../../src/db/userData/replaceTables';
import type { CalendarDate } from '../../src/domain/calendar/calendarDate';
import { getLocalTime } from '../../src/domain/calendar/timestamp';
import { toEpochMs } from '../../src/domain/calendar/timeZone';
import {
  getCurrentDate,
  getCurrentTimestamp,
  type Clock,
} from '../../src/services/clock';
import { deviceClock } from '../../src/services/device/deviceClock';
import { getRegionalSettings } from '../../src/services/device/getRegionalSettings';
import { openSqliteConnection } from '../../src/services/device/openSqliteConnection';
import type { PermissionStatus } from '../../src/services/notificationScheduler';
import type { Services } from '../../src/services/services';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from '../fakes/createFakeNotificationScheduler';
import type { GeneratorOptions } from '../generatedData/generatorOptions';
import { insertGeneratedData } from '../generatedData/insertGeneratedData';
import { insertSampleData } from '../sampleData/insertSampleData';
import { createBrowserFileService } from './createBrowserFileService';

interface PreviewState {
  clockOffsetMs: number;
  /** The key of App: changing it relaunches the app. */
  launchCount: number;
}

/** The services of the preview, and the actions of its controls, flows and benchmarks. */
export interface Preview {
  store: StoreApi<PreviewState>;
  services: Services;
  notificationScheduler: FakeNotificationScheduler;
  setDate: (date: CalendarDate) => void;
  setPermissionStatus: (permissionStatus: PermissionStatus) => void;
  /** Moves the clock to date and presses that day's notification. */
  deliverNotification: (date: CalendarDate) => void;
  loadSampleData: () => Promise<void>;
  loadGeneratedData: (options: GeneratorOptions) => Promise<void>;
  resetApp: () => Promise<void>;
}

declare global {
  interface Window {
    preview: Preview;
  }
}

/** react-native-web reports this event as an AppState change. */
function emitForegroundEvent(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

export function createPreview(): Preview {
  const store = createStore<PreviewState>()(
    persist(() => ({ clockOffsetMs: 0, launchCount: 0 }), { name: 'preview' }),
  );
  const clock: Clock = {
    ...deviceClock,
    getEpochMs: () => Date.now() + store.getState().clockOffsetMs,
  };
  const notificationScheduler = createFakeNotificationScheduler(
    clock,
    'granted',
  );
  notificationScheduler.store.subscribe((state, previousState) => {
    if (state.permissionStatus !== previousState.permissionStatus) {
      emitForegroundEvent();
    }
  });
  let database: Database | undefined;

  async function openDatabase(): Promise<Database> {
    // The lock stops concurrent callers from each opening a connection.
    return navigator.locks.request('openDatabase', async () => {
      database ??= await initializeDatabase(await openSqliteConnection());
      return database;
    });
  }

  async function replaceData(
    insertData?: (executor: SqlExecutor, today: CalendarDate) => Promise<void>,
  ): Promise<void> {
    const { runTransaction } = await openDatabase();
    await runTransaction((transaction) =>
      replaceTables(transaction, async () =>
        insertData?.(transaction, getCurrentDate(clock)),
      ),
    );
    store.setState(({ launchCount }) => ({ launchCount: launchCount + 1 }));
  }

  function setDate(date: CalendarDate): void {
    const time = getLocalTime(getCurrentTimestamp(clock));
    store.setState({
      clockOffsetMs:
        toEpochMs({ date, time }, clock.getTimeZone()) - Date.now(),
    });
    emitForegroundEvent();
  }

  return {
    store,
    services: {
      openDatabase,
      clock,
      fileService: createBrowserFileService(),
      getRegionalSettings,
      notificationScheduler,
    },
    notificationScheduler,
    setDate,

    setPermissionStatus: (permissionStatus) =>
      notificationScheduler.store.setState({ permissionStatus }),

    deliverNotification(date) {
      setDate(date);
      notificationScheduler.pressNotification(date);
    },

    loadSampleData: () => replaceData(insertSampleData),

    loadGeneratedData: (options) =>
      replaceData((executor, today) =>
        insertGeneratedData(executor, today, options),
      ),

    resetApp() {
      store.setState({ clockOffsetMs: 0 });
      return replaceData();
    },
  };
}
