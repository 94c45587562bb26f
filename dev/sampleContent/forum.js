import { buildAppLink } from '@guzhi/contract/links';

import { FIRST_WEEK_GUIDE, QUESTIONS } from './forumThreads/questions.js';
import { createFollowUp, STORIES } from './forumThreads/stories.js';

// Each reply is this fraction as old as the message before it.
const REPLY_AGE_RATIO = 0.85;

const uploadMedia = async (author, { photos = [], video }) => {
  if (video) return [await author.uploadVideo(...video)];
  return Promise.all(photos.map((photo) => author.uploadImage(...photo)));
};

/** Resolves to the id of the reply marked `isAnswer`, or null. */
const createReplies = async ({ members, runHoursAgo }, postId, thread) => {
  let { hoursAgo } = thread;
  let answerId = null;

  const createReply = async ({ author, body, isAnswer, replies = [] }, parentId) => {
    hoursAgo *= REPLY_AGE_RATIO;
    const { id } = await runHoursAgo(hoursAgo, () =>
      members[author].post(`/posts/${postId}/replies`, { body, parentId }),
    );
    if (isAnswer) answerId = id;
    for (const childReply of replies) await createReply(childReply, id);
  };

  for (const reply of thread.replies ?? []) await createReply(reply, null);
  return answerId;
};

const createThread = async (community, thread) => {
  const { cityId, members, runHoursAgo } = community;
  const { title, body, tags } = thread;
  const author = members[thread.author];
  const mediaIds = await uploadMedia(author, thread);
  const post = await runHoursAgo(thread.hoursAgo, () =>
    author.post('/posts', { cityId, title, body, tags, mediaIds }),
  );

  const pinnedReplyId = await createReplies(community, post.id, thread);
  if (pinnedReplyId || thread.isResolved) {
    await author.patch(`/posts/${post.id}`, { isResolved: true, pinnedReplyId });
  }
  return post;
};

/** Resolves to the created posts. The first is the newcomers' guide. */
export default async function loadForum(community) {
  const guide = await createThread(community, FIRST_WEEK_GUIDE);
  const followUp = createFollowUp(buildAppLink({ type: 'post', id: guide.id }));
  const threads = [...QUESTIONS, ...STORIES, followUp].filter(
    (thread) => !thread.video || community.canUploadVideo,
  );

  const posts = [guide];
  for (const thread of threads) posts.push(await createThread(community, thread));
  return posts;
}
