import client from './client';

export const getAccountExport = () => client.get('/me/export');

export const deleteAccount = ({ deleteContent }) =>
  client.delete('/me', { params: { deleteContent } });
