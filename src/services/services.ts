import type { Database } from '../db/database';
import type { Clock } from './clock';
import type { FileService } from './fileService';
import type { NotificationScheduler } from './notificationScheduler';

export interface RegionalSettings {
  uses24HourClock: boolean;
  decimalSeparator: string;
  currencySymbol: string;
}

/** Everything that differs between the phone, the preview and the tests. */
export interface Services {
  openDatabase: () => Promise<Database>;
  clock: Clock;
  fileService: FileService;
  notificationScheduler: NotificationScheduler;
  getRegionalSettings: () => RegionalSettings;
}
