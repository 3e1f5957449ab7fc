import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, createStylesHook, spacing } from '../styles';
import { Divider } from './Divider';

/** The padding and width of a screen's content, for the `contentContainerStyle` of a list. */
export const screenContentStyle = {
  ...contentColumn,
  flexGrow: 1,
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.sm,
  paddingBottom: spacing.lg,
};

/**
 * A fixed `header`, scrolling content and a fixed `footer`, clear of the system bars and keyboard.
 * With `isScrollable={false}` the children fill the space unpadded, as a virtualised list needs.
 */
export function Screen({ header, footer, isScrollable = true, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, safeAreaStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={contentColumn}>{header}</View>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {Boolean(footer) && (
          <>
            <Divider />
            <View style={styles.footer}>{footer}</View>
          </>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { ...screenContentStyle, gap: spacing.md },
  footer: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
