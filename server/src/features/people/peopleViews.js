import { mapPage } from '../../db/pagination.js';
import { ANY_VALUE } from '../../db/tables/people.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { findCity } from '../cities/cityQueries.js';
import { findContact } from '../contacts/contactViews.js';
import { getCellCenter } from '../users/locationGrid.js';
import { getSchoolKey } from '../users/schoolKey.js';
import { formatUserSummary } from '../users/userSummary.js';
import { selectCellCounts } from './cellQueries.js';
import { selectMemberPage, selectProfile, selectSchoolPage } from './peopleQueries.js';

const buildFilterValues = (viewer, { cityId, interest, industry, school }) => ({
  viewerId: viewer.id,
  cityId,
  interest: interest ?? ANY_VALUE,
  industry: industry ?? ANY_VALUE,
  schoolKey: school ? getSchoolKey(school) : ANY_VALUE,
});

const formatMember = (config, city, row) => {
  const cellCenter = getCellCenter(row.cellId);
  const { lat, lng } = cellCenter ?? city;
  return {
    ...formatUserSummary(config, row),
    interests: row.interests,
    industry: row.industry,
    school: row.school,
    approxLat: lat,
    approxLng: lng,
    isApproximate: cellCenter === null,
  };
};

export const listMembers = async ({ db, config }, viewer, { cursor, limit, cellId, ...filter }) => {
  const [city, page] = await Promise.all([
    findCity(db, filter.cityId),
    selectMemberPage(db, { ...buildFilterValues(viewer, filter), cellIds: cellId, cursor, limit }),
  ]);
  return mapPage(page, (row) => formatMember(config, city, row));
};

export const listCells = async ({ db }, viewer, filter) => {
  const [city, rows] = await Promise.all([
    findCity(db, filter.cityId),
    selectCellCounts(db, buildFilterValues(viewer, filter)),
  ]);
  const items = rows.map(({ id, count }) => {
    const { lat, lng } = getCellCenter(id) ?? city;
    return { id, lat, lng, count };
  });
  return { items };
};

export const listSchools = async ({ db }, viewer, { q, ...query }) => {
  const searchKey = q ? getSchoolKey(q) : '';
  const page = await selectSchoolPage(db, { ...query, searchKey, viewerId: viewer.id });
  return mapPage(page, ({ name }) => ({ name }));
};

export const getProfile = async (context, viewer, userId) => {
  const [row] = await selectProfile(context.db, { userId, viewerId: viewer.id });
  if (!row) throw createNotFoundError('user', userId);

  const { avatarKey, ...profile } = row;
  return {
    ...profile,
    ...formatUserSummary(context.config, row),
    contact: await findContact(context, viewer, userId),
  };
};
