import { createStylesHook, radius } from '../styles';

/** Returns the style that draws a row of a virtualised list as a part of one card. */
export function useCardRowStyle({ isFirst = false, isLast = false }) {
  const styles = useStyles();
  return [styles.row, isFirst && styles.first, isLast && styles.last];
}

const useStyles = createStylesHook((colors) => ({
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
