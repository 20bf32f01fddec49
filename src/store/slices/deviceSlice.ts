import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { getCurrentDate } from '../../services/clock';
import type { RegionalSettings } from '../../services/services';
import type { SliceContext } from '../storeTypes';

interface DeviceState extends RegionalSettings {
  today: CalendarDate;
  timeZone: string;
}

export interface DeviceSlice extends DeviceState {
  refreshDeviceState: () => void;
}

export function createDeviceSlice({
  clock,
  getRegionalSettings,
  setState,
}: SliceContext): DeviceSlice {
  function readDeviceState(): DeviceState {
    return {
      ...getRegionalSettings(),
      today: getCurrentDate(clock),
      timeZone: clock.getTimeZone(),
    };
  }

  return {
    ...readDeviceState(),
    refreshDeviceState: () => setState(readDeviceState()),
  };
}
