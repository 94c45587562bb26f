import { mapPage } from '../../db/pagination.js';
import { formatUserSummary } from '../users/userSummary.js';
import {
  selectContactPage,
  selectContactWithUser,
  selectLatestOwnDetails,
} from './contactQueries.js';

const formatContact = (config, row) => ({ ...row, user: formatUserSummary(config, row.user) });

export const formatDetails = ({ wechatId = null, phone = null } = {}) => ({ wechatId, phone });

export const listContacts = async ({ db, config }, viewer, query) => {
  const page = await selectContactPage(db, { ...query, viewerId: viewer.id });
  return mapPage(page, (row) => formatContact(config, row));
};

/** The viewer's request or exchange with `userId`, or null. */
export const findContact = async ({ db, config }, viewer, userId) => {
  const [row] = await selectContactWithUser(db, { userId, viewerId: viewer.id });
  return row ? formatContact(config, row) : null;
};

export const getLatestOwnDetails = async ({ db }, viewer) => {
  const [row] = await selectLatestOwnDetails(db, { viewerId: viewer.id });
  return formatDetails(row?.details);
};
