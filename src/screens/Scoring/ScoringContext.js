import { createContext, useContext } from 'react';

export const ScoringContext = createContext(null);

/** Returns `{ editor, cursor }` of the session that is being scored. */
export function useScoring() {
  return useContext(ScoringContext);
}
