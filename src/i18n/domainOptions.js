import { LUNG_METHOD_CODES } from '../domain/lungMethods';
import { CONTEXTS } from '../domain/sessions';

export function listLungMethodOptions(t, methods = LUNG_METHOD_CODES) {
  return methods.map((value) => ({ value, label: t(`domain.lungMethod.${value}`) }));
}

export function listContextOptions(t, contexts = CONTEXTS) {
  return contexts.map((value) => ({ value, label: t(`domain.context.${value}`) }));
}
