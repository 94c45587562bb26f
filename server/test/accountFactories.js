import { randomUUID } from 'node:crypto';

import { requireSuccess } from '@guzhi/dev/apiClient.js';

import { updateUser } from '../src/features/users/userQueries.js';
import { createTestArticle } from './articleFactories.js';
import { createTestEvent, createTestRsvp } from './eventFactories.js';
import { createTestPost, createTestReply, createTestUser } from './factories.js';
import { createTestImage } from './mediaFactories.js';
import {
  CHINATOWN_POSITION,
  createTestContactRequest,
  createTestMembers,
  updateTestLocation,
  updateTestProfile,
} from './peopleFactories.js';
import { createTestPlace, createTestReview } from './placeFactories.js';
import { createTestVideo } from './videoFactories.js';

export const PERSONAL_DATA = {
  email: 'departing.member@example.com',
  displayName: '即将注销的欧阳',
  school: 'Quillfeather',
  wechatId: 'departing_wechat',
  phone: '6475550199',
  note: 'personal note text',
  pushToken: 'departing-push-token',
  appleSubject: 'departing-apple-subject',
  appleCode: 'departing-apple-code',
};

export const deleteTestAccount = (user, query = '') =>
  requireSuccess(user.api.delete(`/me${query}`));

export const exportTestAccount = (user) => requireSuccess(user.api.get('/me/export'));

const uploadImageId = async (user) => (await createTestImage(user)).id;

const addProfile = async (server, user, createIdToken) => {
  const { email, school, pushToken, appleSubject, appleCode } = PERSONAL_DATA;
  const idToken = await createIdToken('apple', { sub: appleSubject, email, email_verified: true });
  await requireSuccess(
    server.anonymousApi.post('/auth/apple', { idToken, authorizationCode: appleCode }),
  );
  await requireSuccess(server.anonymousApi.post('/auth/code', { email }));
  await updateTestProfile(user, {
    avatarId: await uploadImageId(user),
    interests: ['hiking'],
    industry: 'law',
    visibleInPeople: true,
    school,
    pushToken,
  });
  await updateTestLocation(user, CHINATOWN_POSITION);
};

const addForumActivity = async (user, otherUser) => {
  const video = await createTestVideo(user);
  const input = { cityId: user.cityId, body: 'Test post', tags: ['test'], mediaIds: [video.id] };
  const post = await requireSuccess(
    user.api.post('/posts', input, { 'idempotency-key': randomUUID() }),
  );
  await createTestReply(otherUser, post);
  const otherPost = await createTestPost(otherUser);
  await createTestReply(user, otherPost);
  await requireSuccess(user.api.put(`/me/saved/post/${otherPost.id}`));
};

const addPlaceActivity = async (user) => {
  const place = await createTestPlace(user, { mediaIds: [await uploadImageId(user)] });
  await createTestReview(user, place, { mediaIds: [await uploadImageId(user)] });
};

const addEventActivity = async (server, user, otherUser) => {
  const event = await createTestEvent(server, user, { coverId: await uploadImageId(user) });
  await createTestRsvp(otherUser, event);
  await requireSuccess(user.api.post(`/events/${event.id}/announcements`, { text: 'Test text' }));
  await createTestRsvp(user, await createTestEvent(server, otherUser));
};

const addContacts = async (user, recipient, declinedSender) => {
  const { note, wechatId, phone } = PERSONAL_DATA;
  await createTestContactRequest(user, recipient, { note, wechatId, phone });
  const request = await createTestContactRequest(declinedSender, user);
  await requireSuccess(user.api.post(`/contacts/${request.id}/decline`));
};

const addModerationRecord = async (server, user, otherUser) => {
  const { note } = PERSONAL_DATA;
  const createReport = (reporter, targetType, { id }) =>
    requireSuccess(
      reporter.api.post('/reports', { targetType, targetId: id, reason: 'spam', note }),
    );
  const hidePost = (moderator, { id }, fields) =>
    requireSuccess(
      moderator.api.post('/moderation/actions', {
        targetType: 'post',
        targetId: id,
        action: 'hide',
        reason: 'spam',
        ...fields,
      }),
    );

  await createReport(user, 'user', otherUser);
  await createReport(otherUser, 'user', user);
  await createReport(
    otherUser,
    'post',
    await createTestPost(user, { mediaIds: [await uploadImageId(user)] }),
  );

  const moderator = await createTestUser(server, { role: 'moderator' });
  await hidePost(moderator, await createTestPost(user), { note });
  const { items } = await requireSuccess(user.api.get('/me/decisions'));
  await requireSuccess(user.api.post('/appeals', { decisionId: items[0].id, text: note }));

  await updateUser(server.db, user.id, { role: 'moderator' });
  await hidePost(user, await createTestPost(otherUser));
};

/** A user with PERSONAL_DATA who has used every feature, and the article that they published. */
export const createFullyUsedAccount = async (server, createIdToken) => {
  const [otherUser, declinedSender, blockedUser] = await createTestMembers(server, 3);
  const { email, displayName } = PERSONAL_DATA;
  const user = await createTestUser(server, {
    email,
    displayName,
    cityId: otherUser.cityId,
    role: 'editor',
  });

  const article = await createTestArticle(user);
  await addProfile(server, user, createIdToken);
  await addForumActivity(user, otherUser);
  await addPlaceActivity(user);
  await addEventActivity(server, user, otherUser);
  await addContacts(user, otherUser, declinedSender);
  await addModerationRecord(server, user, otherUser);
  await requireSuccess(user.api.put(`/blocks/${blockedUser.id}`));
  await requireSuccess(blockedUser.api.put(`/blocks/${user.id}`));
  await createTestImage(user);
  return { user, article };
};
