import { useCallback, useEffect, useState } from 'react';
import { parseDeepLink } from './deepLinks';

/** Holds the last deep link until a navigator that can show it calls `clearLink`. */
export function usePendingLink(links) {
  const [link, setLink] = useState(null);

  useEffect(() => {
    function receiveUrl(url) {
      if (url) {
        setLink(parseDeepLink(url));
      }
    }
    links.getInitialUrl().then(receiveUrl);
    return links.subscribe(receiveUrl);
  }, [links]);

  return { link, clearLink: useCallback(() => setLink(null), []) };
}
