/** Theme colour roles of each tone that `Badge` and `Banner` accept. */
export const TONES = {
  neutral: { background: 'surfaceMuted', content: 'textSecondary' },
  primary: { background: 'primaryContainer', content: 'primary' },
  warning: { background: 'warningContainer', content: 'warning' },
  danger: { background: 'dangerContainer', content: 'danger' },
  lesion: { background: 'lesionContainer', content: 'lesion' },
};
