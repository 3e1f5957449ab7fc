import { Banner } from './Banner';

/** Says why an action failed. Without a `message` it renders nothing. */
export function ErrorBanner({ message }) {
  return message ? <Banner tone="danger" message={message} /> : null;
}
