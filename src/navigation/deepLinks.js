import queryString from 'query-string';
import { ROUTES } from './routes';

const LINK_TARGETS = new Map([
  ['pluckscore://join', { routeName: ROUTES.JoinFarm, needsSignIn: true }],
  ['pluckscore://reset-password', { routeName: ROUTES.ResetPassword, needsSignIn: false }],
]);

/** Returns `{ routeName, needsSignIn, params }`, or null for a `url` that the app does not handle. */
export function parseDeepLink(url) {
  const { url: address, query } = queryString.parseUrl(url);
  const target = LINK_TARGETS.get(address.toLowerCase().replace(/\/$/, ''));
  if (target === undefined) {
    return null;
  }
  return { ...target, params: typeof query.code === 'string' ? { code: query.code } : {} };
}
