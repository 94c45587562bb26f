import client from './client';

export const getContacts = (params, config) => client.get('/contacts', { params, ...config });

export const requestContact = (body) => client.post('/contacts', body);

export const acceptContact = (id, details) => client.post(`/contacts/${id}/accept`, details);

export const declineContact = (id) => client.post(`/contacts/${id}/decline`);

export const withdrawContact = (id) => client.delete(`/contacts/${id}`);

export const getOwnContactDetails = (config) => client.get('/me/contact-details', config);
