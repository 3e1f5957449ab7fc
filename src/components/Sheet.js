import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  contentColumn,
  createStylesHook,
  FIXED_LAYOUT_FONT_SCALE,
  radius,
  spacing,
} from '../styles';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, footer, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose} style={[styles.overlay, { paddingTop: insets.top + spacing.lg }]}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.sm }]}>
        <View style={styles.header}>
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {Boolean(footer) && <View style={styles.content}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    backgroundColor: colors.background,
    // In the dark theme the scrim alone does not set the sheet apart.
    borderColor: colors.divider,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
