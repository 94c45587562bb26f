export const peopleKeys = {
  all: ['people'],
  members: (filter) => ['people', 'members', filter],
  cells: (filter) => ['people', 'cells', filter],
  schools: (search) => ['people', 'schools', search],
  profiles: ['people', 'profile'],
  profile: (id) => ['people', 'profile', id],
};
