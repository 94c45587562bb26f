import { createPageSchema } from '@guzhi/contract/common';
import {
  acceptContactSchema,
  contactDetailsSchema,
  contactQuerySchema,
  contactSchema,
  requestContactSchema,
} from '@guzhi/contract/contacts';

import { buildContact } from '../peopleFactories.js';
import { createPage, findRecord, removeRecord } from '../records.js';

const removeContact = ({ params, records }) => removeRecord(records.contacts, params.id);

export default [
  {
    method: 'GET',
    path: '/contacts',
    query: contactQuerySchema,
    response: createPageSchema(contactSchema),
    handle: ({ query, records }) =>
      createPage(
        records.contacts.filter((contact) => contact.state === query.state),
        query,
      ),
  },
  {
    method: 'POST',
    path: '/contacts',
    body: requestContactSchema,
    status: 201,
    response: contactSchema,
    handle: ({ body, records }) => {
      const contact = buildContact({
        user: findRecord(records.members, body.recipientId),
        state: 'sent',
        note: body.note,
      });
      records.contacts.unshift(contact);
      return contact;
    },
  },
  {
    method: 'POST',
    path: '/contacts/:id/accept',
    body: acceptContactSchema,
    response: contactSchema,
    handle: ({ params, records }) => {
      const { state, details } = buildContact({ state: 'accepted' });
      return Object.assign(findRecord(records.contacts, params.id), { state, details });
    },
  },
  { method: 'POST', path: '/contacts/:id/decline', handle: removeContact },
  { method: 'DELETE', path: '/contacts/:id', handle: removeContact },
  {
    method: 'GET',
    path: '/me/contact-details',
    response: contactDetailsSchema,
    handle: ({ records }) => records.ownContactDetails[0] ?? { wechatId: null, phone: null },
  },
];
