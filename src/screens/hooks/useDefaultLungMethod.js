import { DEFAULT_LUNG_METHOD } from '../../domain/lungMethods';
import { useWorkspace } from './useWorkspace';

export function useDefaultLungMethod() {
  return useWorkspace().getUser()?.defaultLungMethod ?? DEFAULT_LUNG_METHOD;
}
