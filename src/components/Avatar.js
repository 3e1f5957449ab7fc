import { View } from 'react-native';
import { createStylesHook, radius, sizes } from '../styles';
import { Text } from './Text';

/** Returns the first letters of the first and last word of `name`. */
function getInitials(name) {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return (letters.length > 1 ? [letters[0], letters[letters.length - 1]] : letters)
    .join('')
    .toUpperCase();
}

/** A decorative circle with a person's initials. */
export function Avatar({ name }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.circle}>
      <Text variant="subheading" color="primary" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
