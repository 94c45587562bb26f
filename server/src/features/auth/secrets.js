import { createHmac, hash } from 'node:crypto';

/** A keyed hash, for values with too little entropy for a plain hash: codes and addresses. */
export const computeHmac = (config, value) =>
  createHmac('sha256', config.authSecret).update(value).digest('base64url');

export const hashToken = (token) => hash('sha256', token, 'base64url');
