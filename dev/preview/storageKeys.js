// localStorage keys. Browser tests set them to give one exported bundle a server and a session.
export const API_URL_KEY = 'guzhi.preview.apiUrl';
export const TOKEN_KEY = 'guzhi.preview.token';
