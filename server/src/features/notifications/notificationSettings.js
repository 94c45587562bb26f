import { NOTIFICATION_CHANNELS, NOTIFICATION_KINDS } from '@guzhi/contract/notifications';
import { eq, sql } from 'drizzle-orm';

import { users } from '../../db/tables/users.js';

export const getSwitchName = (kind, channel) => `${kind}.${channel}`;

/** A select field over `users`. A switch that the user never changed is on. */
export const selectIsSwitchOn = (switchName) =>
  sql`coalesce((${users.notificationSwitches} -> ${switchName}::text)::boolean, true)`;

const formatSettings = (switches) => {
  const formatKind = (kind) =>
    Object.fromEntries(
      NOTIFICATION_CHANNELS.map((channel) => [
        channel,
        switches[getSwitchName(kind, channel)] ?? true,
      ]),
    );
  return Object.fromEntries(NOTIFICATION_KINDS.map((kind) => [kind, formatKind(kind)]));
};

export const getNotificationSettings = async ({ db }, userId) => {
  const [user] = await db
    .select({ switches: users.notificationSwitches })
    .from(users)
    .where(eq(users.id, userId));
  return formatSettings(user.switches);
};

export const updateNotificationSettings = async ({ db }, userId, changes) => {
  const entries = Object.entries(changes).flatMap(([kind, channels]) =>
    Object.entries(channels).map(([channel, isOn]) => [getSwitchName(kind, channel), isOn]),
  );
  const changedSwitches = JSON.stringify(Object.fromEntries(entries));
  const [user] = await db
    .update(users)
    .set({ notificationSwitches: sql`${users.notificationSwitches} || ${changedSwitches}::jsonb` })
    .where(eq(users.id, userId))
    .returning({ switches: users.notificationSwitches });
  return formatSettings(user.switches);
};
