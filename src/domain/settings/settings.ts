import * as v from 'valibot';

import type { Timestamp } from '../calendar/timestamp';
import { timestampSchema } from '../validation/fieldSchemas';

export const settingsSchema = v.object({
  firstLaunchAt: timestampSchema,
  disclaimerSeen: v.nullish(v.boolean(), false),
  isNotificationEnabled: v.nullish(v.boolean(), false),
  isNotificationAnniversaryOnly: v.nullish(v.boolean(), false),
  isNotificationInvitationDismissed: v.nullish(v.boolean(), false),
  notificationTime: v.nullish(
    v.pipe(v.string(), v.isoTime('This is not a real time of day.')),
    '09:00',
  ),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export function createDefaultSettings(firstLaunchAt: Timestamp): Settings {
  return v.parse(settingsSchema, { firstLaunchAt });
}
