import { createPageSchema, idParamsSchema } from '@guzhi/contract/common';
import {
  acceptContactSchema,
  contactDetailsSchema,
  contactQuerySchema,
  contactSchema,
  requestContactSchema,
} from '@guzhi/contract/contacts';

import {
  acceptContact,
  declineContact,
  requestContact,
  withdrawContact,
} from './contactService.js';
import { getLatestOwnDetails, listContacts } from './contactViews.js';

export const contactRoutes = [
  {
    method: 'get',
    path: '/contacts',
    summary: 'List received, sent or accepted contact requests, newest first',
    query: contactQuerySchema,
    response: createPageSchema(contactSchema),
    handle: (context, { viewer, query }) => listContacts(context, viewer, query),
  },
  {
    method: 'post',
    path: '/contacts',
    summary: 'Send a contact request to a member who is in People; a repeat updates it',
    body: requestContactSchema,
    status: 201,
    response: contactSchema,
    handle: (context, { viewer, body }) => requestContact(context, viewer, body),
  },
  {
    method: 'post',
    path: '/contacts/:id/accept',
    summary: 'Accept a received contact request, giving own details',
    params: idParamsSchema,
    body: acceptContactSchema,
    response: contactSchema,
    handle: (context, { viewer, params, body }) => acceptContact(context, viewer, params.id, body),
  },
  {
    method: 'post',
    path: '/contacts/:id/decline',
    summary: 'Decline a received contact request without telling its sender',
    params: idParamsSchema,
    handle: (context, { viewer, params }) => declineContact(context, viewer, params.id),
  },
  {
    method: 'delete',
    path: '/contacts/:id',
    summary: 'Withdraw a sent request or an accepted exchange',
    params: idParamsSchema,
    handle: (context, { viewer, params }) => withdrawContact(context, viewer, params.id),
  },
  {
    method: 'get',
    path: '/me/contact-details',
    summary: 'Read the own details of the latest request or exchange',
    response: contactDetailsSchema,
    handle: (context, { viewer }) => getLatestOwnDetails(context, viewer),
  },
];
