import { CITY_CENTER_CELL_ID } from '@guzhi/contract/people';

import { reviews } from '../../db/tables/places.js';
import { posts, replies } from '../../db/tables/posts.js';
import { runTransaction } from '../../db/transaction.js';
import { getUserRoom } from '../../realtime/rooms.js';
import { deleteUserContacts } from '../contacts/contactService.js';
import { markEventCancelled } from '../events/eventService.js';
import { isEventUpcoming } from '../events/eventTimes.js';
import { endRsvp } from '../events/rsvpService.js';
import { deleteUploaderMedia } from '../media/mediaAttachments.js';
import { eraseSafetyData } from '../moderation/accountData.js';
import { setReviewStatus } from '../places/reviewService.js';
import { setPostStatus } from '../posts/postService.js';
import { setReplyStatus } from '../posts/replyService.js';
import { lockUser, updateUser } from '../users/userQueries.js';
import { enqueueAppleTokenRevocation } from './appleTokenRevocation.js';
import {
  clearReviewPhotoFlags,
  deletePrivateRows,
  deleteUserIdentities,
  deleteUserSessions,
  lockAuthorTags,
  lockAuthorThreads,
  lockUserEvents,
  selectAuthoredIds,
} from './deletionQueries.js';

const ANONYMOUS_USER_COLUMNS = {
  status: 'deleted',
  role: 'member',
  authId: null,
  email: null,
  displayName: null,
  cityId: null,
  interests: [],
  industry: null,
  school: null,
  schoolKey: null,
  visibleInPeople: false,
  cellId: CITY_CENTER_CELL_ID,
  pushToken: null,
  notificationSwitches: {},
};

const cancelEventsAndRsvps = async (tx, userId) => {
  const now = tx.clock.now();
  for (const event of await lockUserEvents(tx.db, userId, now)) {
    if (event.hostId !== userId) await endRsvp(tx, event, userId, 'cancelled');
    else if (isEventUpcoming(event, now)) await markEventCancelled(tx, event);
  }
};

// Sorted by the row that each change locks, so that concurrent deletions lock in one order.
const deleteAuthoredContent = async (tx, userId) => {
  for (const id of await selectAuthoredIds(tx.db, reviews, userId, reviews.placeId)) {
    await setReviewStatus(tx, id, 'deleted');
  }
  await lockAuthorThreads(tx.db, userId);
  await lockAuthorTags(tx.db, userId);
  for (const id of await selectAuthoredIds(tx.db, replies, userId, replies.postId)) {
    await setReplyStatus(tx, id, 'deleted');
  }
  for (const id of await selectAuthoredIds(tx.db, posts, userId, posts.id)) {
    await setPostStatus(tx, id, 'deleted');
  }
};

export const deleteAccount = (context, { userId, shouldDeleteContent }) =>
  runTransaction(context, async (tx) => {
    // Every write locks its session, so this waits for the writes in flight and refuses later ones.
    await deleteUserSessions(tx.db, userId);
    const user = await lockUser(tx.db, userId);

    await deleteUserContacts(tx, userId);
    await cancelEventsAndRsvps(tx, userId);
    if (shouldDeleteContent) await deleteAuthoredContent(tx, userId);
    await clearReviewPhotoFlags(tx.db, userId);
    await deleteUploaderMedia(tx, userId);
    await eraseSafetyData(tx, user);

    await enqueueAppleTokenRevocation(tx.db, await deleteUserIdentities(tx.db, userId));
    // This includes the session of a sign-in that committed since the first statement.
    await deletePrivateRows(tx.db, userId);
    await updateUser(tx.db, userId, ANONYMOUS_USER_COLUMNS);
    tx.runAfterCommit(() => tx.io.in(getUserRoom(userId)).disconnectSockets(true));
  });
