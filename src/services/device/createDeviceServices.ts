import { initializeDatabase } from '../../db/initializeDatabase';
import type { Services } from '../services';
import { createNotifeeScheduler } from './createNotifeeScheduler';
import { deviceClock } from './deviceClock';
import { deviceFileService } from './deviceFileService';
import { getRegionalSettings } from './getRegionalSettings';
import { openSqliteConnection } from './openSqliteConnection';

export function createDeviceServices(): Services {
  return {
    openDatabase: async () => initializeDatabase(await openSqliteConnection()),
    clock: deviceClock,
    fileService: deviceFileService,
    notificationScheduler: createNotifeeScheduler(),
    getRegionalSettings,
  };
}
