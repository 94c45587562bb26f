export const DEV_TOOLS_URL = process.env.EXPO_PUBLIC_DEV_TOOLS_URL;

const requestJson = async (path, options) => {
  const response = await fetch(`${DEV_TOOLS_URL}${path}`, options);
  if (!response.ok) throw new Error(`${path} returned status ${response.status}`);
  return response.json();
};

export const getLogins = () => requestJson('/logins');

export const getMails = () => requestJson('/mails');

export const createSession = (email) =>
  requestJson('/logins', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email }),
  });
