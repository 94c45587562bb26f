import semver from 'semver';

import { ApiError } from './ApiError.js';

/** A request without a version is not from the app, and passes. */
export const requireSupportedAppVersion = ({ minAppVersion }, appVersion) => {
  if (minAppVersion && semver.valid(appVersion) && semver.lt(appVersion, minAppVersion)) {
    throw new ApiError(
      'update_required',
      `X-App-Version (${appVersion}) must be >= ${minAppVersion}`,
    );
  }
};
