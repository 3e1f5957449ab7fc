import { createContext, useContext } from 'react';

export const RootStoreContext = createContext(null);

export function useRootStore() {
  return useContext(RootStoreContext);
}
