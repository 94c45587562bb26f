import { useEffect, useState } from 'react';

import { tokenStore } from '../standIns/tokenStore.js';
import { createSession, getLogins, getMails } from './devToolsApi.js';

const POLL_INTERVAL_MS = 2000;

const useDevServerState = () => {
  const [state, setState] = useState({ logins: [], mails: [], error: null });

  useEffect(() => {
    const loadState = async () => {
      try {
        const [logins, mails] = await Promise.all([getLogins(), getMails()]);
        setState({ logins, mails, error: null });
      } catch (error) {
        setState({ logins: [], mails: [], error });
      }
    };
    loadState();
    const timer = setInterval(loadState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return state;
};

const signInAs = async (email) => {
  const { token } = await createSession(email);
  await tokenStore.setToken(token);
  window.location.assign('/');
};

const DevPanel = () => {
  const { logins, mails, error } = useDevServerState();

  return (
    <aside className="panel">
      {error && <p role="alert">The development server does not answer: {error.message}</p>}
      <h2>Sign in as</h2>
      <div className="logins">
        {logins.map(({ label, displayName, email }) => (
          <button key={email} title={email} onClick={() => signInAs(email)}>
            {displayName}
            <small>{label}</small>
          </button>
        ))}
      </div>
      <h2>Mail</h2>
      {mails.length === 0 && <p>Sign-in codes and notification mails appear here.</p>}
      <div className="mails">
        {mails.map(({ to, subject, text }, index) => (
          <details key={index} open={index === mails.length - 1}>
            <summary>
              {subject}
              <small>{to}</small>
            </summary>
            <p>{text}</p>
          </details>
        ))}
      </div>
    </aside>
  );
};

export default DevPanel;
