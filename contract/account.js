import * as z from 'zod';

import { timestampSchema } from './common.js';
import { contactDetailsSchema, contactSchema } from './contacts.js';
import { notificationSettingsSchema } from './notifications.js';
import { meSchema } from './users.js';

export const deleteAccountQuerySchema = z.object({
  deleteContent: z.enum(['true', 'false']).optional(),
});

/** Every other key is a list of the user's stored records, such as `posts` or `rsvps`. */
export const accountExportSchema = z
  .object({
    exportedAt: timestampSchema,
    profile: meSchema,
    notificationSettings: notificationSettingsSchema,
    contactDetails: contactDetailsSchema,
    contacts: z.array(contactSchema),
  })
  .catchall(z.array(z.record(z.string(), z.unknown())))
  .meta({ id: 'AccountExport' });
