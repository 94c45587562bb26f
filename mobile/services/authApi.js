import client from './client';

export const requestSignInCode = (body) => client.post('/auth/code', body);

/** `provider` is `email`, `apple` or `google`. Resolves to `{token, user}`. */
export const createSession = (provider, body) => client.post(`/auth/${provider}`, body);

export const deleteSession = () => client.delete('/auth/session');

export const getMe = () => client.get('/me');

export const updateMe = (changes) => client.patch('/me', changes);
