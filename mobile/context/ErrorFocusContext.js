import { createContext } from 'react';

/** The focus request of the form's latest submission, or null before the first. */
export const ErrorFocusContext = createContext(null);

/** Each invalid field calls `claimFocus` in tree order, and only the first call takes effect. */
export const createFocusRequest = (screenReader) => {
  let isClaimed = false;
  return {
    claimFocus: (element) => {
      if (!isClaimed) screenReader.moveFocus(element);
      isClaimed = true;
    },
  };
};
