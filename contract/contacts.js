import * as z from 'zod';

import { idSchema, pageQuerySchema, timestampSchema } from './common.js';
import { addFieldIssue } from './fieldErrors.js';
import { MAX_LENGTH } from './limits.js';
import { phoneSchema } from './placeContacts.js';
import { createOptionalTextSchema, createTextSchema } from './text.js';
import { userSummarySchema } from './users.js';

/** As the viewer sees them. A declined request stays `sent` for its sender. */
export const CONTACT_STATES = ['received', 'sent', 'accepted'];

// WeChat also finds an account by its phone number or QQ number.
const WECHAT_ID = /^\+?[\w-]{5,32}$/;

const wechatIdSchema = createOptionalTextSchema({ max: 40 })
  .transform((text) => text && text.normalize('NFKC').replace(/[\s\p{Format}]/gu, ''))
  .superRefine((wechatId, refinementContext) => {
    if (wechatId && !WECHAT_ID.test(wechatId)) {
      addFieldIssue(refinementContext, { code: 'invalid_wechat_id' });
    }
  })
  .optional();

const detailsShape = { wechatId: wechatIdSchema, phone: phoneSchema };

const createDetailsSchema = (otherShape) =>
  z
    .object({ ...otherShape, ...detailsShape })
    .superRefine(({ wechatId, phone }, refinementContext) => {
      if (!wechatId && !phone) {
        addFieldIssue(refinementContext, { code: 'contact_required' }, ['wechatId']);
      }
    });

const noteSchema = createTextSchema({ max: MAX_LENGTH.note });

export const acceptContactSchema = createDetailsSchema({});
export const requestContactSchema = createDetailsSchema({
  recipientId: idSchema,
  note: noteSchema,
});

export const contactQuerySchema = pageQuerySchema.extend({ state: z.enum(CONTACT_STATES) });

export const contactDetailsSchema = z.object({
  wechatId: z.string().nullable(),
  phone: z.string().nullable(),
});

/** `user` is the other member. Their `details` are null until the request is accepted. */
export const contactSchema = z
  .object({
    id: idSchema,
    state: z.enum(CONTACT_STATES),
    user: userSummarySchema,
    note: z.string(),
    details: contactDetailsSchema.nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Contact' });
