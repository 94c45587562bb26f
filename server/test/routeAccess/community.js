import { requireSuccess } from '@guzhi/dev/apiClient.js';

import { createTestEvent, createTestRsvp } from '../eventFactories.js';
import { createTestPost, createTestReply } from '../factories.js';
import {
  createTestContactRequest,
  createTestMembers,
  updateTestProfile,
} from '../peopleFactories.js';
import { createTestPlace, createTestReview } from '../placeFactories.js';

/** Appears in the author's profile and in everything that the author wrote. */
export const AUTHOR_MARKER = 'authormarker';

/** A city where `author` has one resource of each type, and a reply and an RSVP on `otherAuthor`'s. */
export const createCommunity = async (server) => {
  const [viewer, author, otherAuthor] = await createTestMembers(server, 3);
  const text = AUTHOR_MARKER;
  await updateTestProfile(author, { displayName: text, school: text });

  const otherPost = await createTestPost(otherAuthor);
  const otherEvent = await createTestEvent(server, otherAuthor);
  await createTestRsvp(author, otherEvent);

  const event = await createTestEvent(server, author, { title: text });
  await createTestRsvp(viewer, event);
  await requireSuccess(author.api.post(`/events/${event.id}/announcements`, { text }));

  const place = await createTestPlace(author);
  await createTestReview(author, place, { text });
  const post = await createTestPost(author, { body: text, tags: [text] });
  const reply = await createTestReply(author, otherPost, { body: text });
  await requireSuccess(viewer.api.put(`/me/saved/post/${post.id}`));
  const contact = await createTestContactRequest(author, viewer);

  const { cityId } = viewer;
  return {
    cityId,
    viewer,
    author,
    otherAuthor,
    otherPost,
    otherEvent,
    post,
    reply,
    place,
    event,
    contact,
  };
};
