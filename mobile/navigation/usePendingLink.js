import { parseShareUrl } from '@guzhi/contract/links';
import * as Linking from 'expo-linking';
import { useCallback, useEffect, useState } from 'react';

/** Holds the `{type, id}` of the link that opened the app, until `clear` is called. */
export const usePendingLink = (publicUrl) => {
  const [target, setTarget] = useState(null);

  useEffect(() => {
    const receiveUrl = (url) => {
      const linkTarget = url && parseShareUrl(publicUrl, url);
      if (linkTarget) setTarget(linkTarget);
    };
    const receiveInitialUrl = async () => receiveUrl(await Linking.getInitialURL());

    receiveInitialUrl();
    const subscription = Linking.addEventListener('url', (event) => receiveUrl(event.url));
    return () => subscription.remove();
  }, [publicUrl]);

  const clear = useCallback(() => setTarget(null), []);

  return { target, clear };
};
