import { enqueueJob } from '../../jobs/enqueueJob.js';

/** The payload holds the token itself, because its `identities` row no longer exists. */
export const enqueueAppleTokenRevocation = async (db, deletedIdentities) => {
  for (const { provider, refreshToken } of deletedIdentities) {
    if (provider === 'apple' && refreshToken) {
      await enqueueJob(db, 'revokeAppleToken', { refreshToken });
    }
  }
};

export const revokeAppleToken = ({ identityProviders }, { refreshToken }) =>
  identityProviders.apple.revokeRefreshToken(refreshToken);
