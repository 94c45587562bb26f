import { hasFfmpeg } from '../prerequisites.js';
import { createMembers } from './createMembers.js';
import loadEvents from './events.js';
import loadForum from './forum.js';
import loadMagazine from './magazine.js';
import loadPeople from './people.js';
import loadPlaces from './places.js';
import loadSafety from './safety.js';
import loadSaved from './saved.js';

// In load order: a loader finds the results of the earlier ones in `content`.
const FEATURE_LOADERS = {
  people: loadPeople,
  places: loadPlaces,
  events: loadEvents,
  magazine: loadMagazine,
  forum: loadForum,
  saved: loadSaved,
  safety: loadSafety,
};

const MEMBERSHIP_AGE_HOURS = 60 * 24;

/** Creates the sample community in Toronto through the HTTP API of a local server. */
export const loadSampleContent = async (server) => {
  const { runHoursAgo } = server.clock;
  const members = await runHoursAgo(MEMBERSHIP_AGE_HOURS, () => createMembers(server));
  const content = {};
  const community = {
    cityId: members.member.cityId,
    members,
    content,
    runHoursAgo,
    canUploadVideo: hasFfmpeg(),
  };
  for (const [feature, loadFeature] of Object.entries(FEATURE_LOADERS)) {
    content[feature] = await loadFeature(community).catch((cause) => {
      throw new Error(`dev/sampleContent/${feature}.js failed`, { cause });
    });
  }
};
