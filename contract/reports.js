import * as z from 'zod';

import { idSchema, timestampSchema } from './common.js';
import { MAX_LENGTH } from './limits.js';
import { createOptionalTextSchema } from './text.js';

export const REPORT_TARGET_TYPES = ['post', 'reply', 'review', 'user', 'place', 'event'];
export const REPORT_REASONS = ['scam', 'spam', 'harassment', 'inappropriate', 'other'];
export const REPORT_STATES = ['open', 'dismissed', 'actioned'];

export const targetSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: idSchema,
});

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  note: createOptionalTextSchema({ max: MAX_LENGTH.note }),
});

export const createReportSchema = targetSchema.extend(reportFormSchema.shape);

/** `isTargetHidden` tells the reporter's app to drop the target from its screens. */
export const reportSchema = targetSchema
  .extend({
    id: idSchema,
    reporterId: idSchema,
    reason: z.enum(REPORT_REASONS),
    note: z.string().nullable(),
    state: z.enum(REPORT_STATES),
    isTargetHidden: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Report' });
