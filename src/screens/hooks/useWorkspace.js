import { createContext, useContext } from 'react';

export const WorkspaceContext = createContext(null);

/** Returns the signed-in user's repositories and stores. */
export function useWorkspace() {
  return useContext(WorkspaceContext);
}
