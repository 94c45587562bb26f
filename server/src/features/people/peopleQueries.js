import { and, eq, sql } from 'drizzle-orm';

import { definePageQuery } from '../../db/pagination.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { cities } from '../../db/tables/cities.js';
import { peopleInterests, peopleSchools } from '../../db/tables/people.js';
import { users } from '../../db/tables/users.js';
import { CITY_FIELDS } from '../cities/cityQueries.js';
import { USER_SUMMARY_FIELDS } from '../users/userSummary.js';
import { buildVisibilityFilter, VIEWER_PLACEHOLDER } from '../visibility/visibilityFilter.js';

const PROFILE_FIELDS = {
  ...USER_SUMMARY_FIELDS,
  interests: users.interests,
  industry: users.industry,
  school: users.school,
  createdAt: users.createdAt,
};

const cityId = sql.placeholder('cityId');
const interest = sql.placeholder('interest');
const isVisibleUser = buildVisibilityFilter(VIEWER_PLACEHOLDER, users);
const isVisibleMember = and(eq(users.cityId, cityId), users.isInPeople, isVisibleUser);

const MEMBER_FILTERS = {
  interest: sql`${interest} = any(${users.interests})`,
  industry: eq(users.industry, sql.placeholder('industry')),
  schoolKey: eq(users.schoolKey, sql.placeholder('schoolKey')),
  cellIds: sql`${users.cellId} = any(${sql.placeholder('cellIds')})`,
};

const selectMembers = (db) => db.select({ ...PROFILE_FIELDS, cellId: users.cellId }).from(users);

const defineMemberPage = (name, filterNames) => {
  const filters = filterNames.map((filterName) => MEMBER_FILTERS[filterName]);
  return definePageQuery({
    name,
    sortColumns: { createdAt: users.createdAt, id: users.id },
    buildQuery: (db, cursorFilter) =>
      selectMembers(db).where(and(isVisibleMember, ...filters, cursorFilter)),
  });
};

// Every other filter has an index on users. An array has no ordered index, so it has a table.
const selectInterestPage = definePageQuery({
  name: 'members_interest',
  sortColumns: { createdAt: peopleInterests.userCreatedAt, id: peopleInterests.userId },
  buildQuery: (db, cursorFilter) =>
    selectMembers(db)
      .innerJoin(peopleInterests, eq(peopleInterests.userId, users.id))
      .where(
        and(
          eq(peopleInterests.cityId, cityId),
          eq(peopleInterests.interest, interest),
          isVisibleMember,
          cursorFilter,
        ),
      ),
});

const memberPageQueries = new Map([['members_interest', selectInterestPage]]);

/** Each combination of filters has its own statement, so that PostgreSQL can pick its index. */
export const selectMemberPage = (db, values) => {
  const filterNames = Object.keys(MEMBER_FILTERS).filter((filterName) => values[filterName]);
  const name = ['members', ...filterNames].join('_');
  if (!memberPageQueries.has(name)) {
    memberPageQueries.set(name, defineMemberPage(name, filterNames));
  }
  return memberPageQueries.get(name)(db, values);
};

const selectFirstSchoolMember = (db) =>
  db
    .select({ school: users.school })
    .from(users)
    .where(and(isVisibleMember, eq(users.schoolKey, peopleSchools.schoolKey)))
    .orderBy(users.createdAt)
    .limit(1)
    .as('first_member');

/** A school is spelled as its oldest visible account spells it, and is dropped if it has none. */
export const selectSchoolPage = definePageQuery({
  name: 'schools',
  sortColumns: { memberCount: peopleSchools.memberCount, schoolKey: peopleSchools.schoolKey },
  buildQuery: (db, cursorFilter) => {
    const { schoolKey, memberCount } = peopleSchools;
    const firstMember = selectFirstSchoolMember(db);
    const isMatch = sql`strpos(${schoolKey}, ${sql.placeholder('searchKey')}) > 0`;
    return db
      .select({ name: firstMember.school, schoolKey, memberCount })
      .from(peopleSchools)
      .crossJoinLateral(firstMember)
      .where(and(eq(peopleSchools.cityId, cityId), isMatch, cursorFilter));
  },
});

export const selectProfile = definePreparedQuery('select_profile', (db) =>
  db
    .select({
      ...PROFILE_FIELDS,
      cityId: users.cityId,
      city: CITY_FIELDS,
      isInPeople: users.isInPeople,
      isHidden: users.isHidden,
    })
    .from(users)
    .innerJoin(cities, eq(cities.id, users.cityId))
    .where(and(eq(users.id, sql.placeholder('userId')), isVisibleUser)),
);
