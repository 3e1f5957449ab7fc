/** Messages that come from the browser or from react-native-web, and that no phone logs. */
const BROWSER_ONLY_MESSAGES = [
  'Failed to load resource',
  'props.pointerEvents is deprecated',
  '"shadow*" style props are deprecated',
  '`useNativeDriver` is not supported',
  'Blocked aria-hidden on an element',
];

/** Returns a list that receives the page's console warnings, errors and uncaught exceptions. */
export function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(`Uncaught ${error.stack || error.message}`));
  page.on('console', (message) => {
    const text = message.text();
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !BROWSER_ONLY_MESSAGES.some((excerpt) => text.includes(excerpt))) {
      problems.push(`console.${message.type()}: ${text}`);
    }
  });
  return problems;
}
