import { createApiClient, requireSuccess } from '../apiClient.js';
import { renderAvatar, renderIllustration } from '../illustrations/renderImages.js';
import { renderVideo } from '../illustrations/renderVideo.js';
import { signInWithoutCode } from '../server/signInWithoutCode.js';
import { getMemberEmail, MEMBER_PROFILES } from './memberProfiles.js';

/** Each method resolves to the response body, and rejects on an error status. */
const createMemberClient = (baseUrl, token) => {
  const api = createApiClient(baseUrl, token);

  const uploadFile = async (bytes, fileName) => {
    const formData = new FormData();
    formData.append('file', new Blob([bytes]), fileName);
    return (await requireSuccess(api.post('/media', formData))).id;
  };

  return {
    get: (path) => requireSuccess(api.get(path)),
    post: (path, body) => requireSuccess(api.post(path, body)),
    put: (path, body) => requireSuccess(api.put(path, body)),
    patch: (path, body) => requireSuccess(api.patch(path, body)),
    delete: (path) => requireSuccess(api.delete(path)),
    uploadAvatar: async (appearance, variant) =>
      uploadFile(await renderAvatar(appearance, variant), 'avatar.jpg'),
    uploadImage: async (subject, variant) =>
      uploadFile(await renderIllustration(subject, variant), `${subject}.jpg`),
    uploadVideo: async (subject, variant) =>
      uploadFile(await renderVideo(subject, variant), `${subject}.mp4`),
  };
};

const createMember = async (server, memberKey, avatarVariant) => {
  const { role, appearance, ...profile } = MEMBER_PROFILES[memberKey];
  const { token } = await signInWithoutCode(server, { email: getMemberEmail(memberKey), role });
  const client = createMemberClient(server.baseUrl, token);
  const { items: cities } = await client.get('/cities?q=Toronto');
  const avatarId = await client.uploadAvatar(appearance, avatarVariant);
  const user = await client.patch('/me', { ...profile, cityId: cities[0].id, avatarId });
  return { ...user, ...client };
};

/** Resolves to the onboarded members by key. Each has its `/me` fields and its request methods. */
export const createMembers = async (server) => {
  const members = {};
  for (const [index, memberKey] of Object.keys(MEMBER_PROFILES).entries()) {
    members[memberKey] = await createMember(server, memberKey, index);
  }
  return members;
};
