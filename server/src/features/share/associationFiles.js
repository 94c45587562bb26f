import { ApiError } from '../../http/ApiError.js';

export const buildAppleAssociation = ({ apple }) => {
  if (!apple) throw new ApiError('not_found', 'APPLE_TEAM_ID and APPLE_CLIENT_ID are not set');
  return {
    applinks: {
      details: [
        { appIDs: [`${apple.teamId}.${apple.clientId}`], components: [{ '/': '/share/*' }] },
      ],
    },
  };
};

export const buildAndroidAssociation = ({ android }) => {
  if (!android) throw new ApiError('not_found', 'ANDROID_PACKAGE_NAME is not set');
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: android.packageName,
        sha256_cert_fingerprints: android.certificateFingerprints,
      },
    },
  ];
};
