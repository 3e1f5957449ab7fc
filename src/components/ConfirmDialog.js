import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createStylesHook, FIXED_LAYOUT_FONT_SCALE, radius, spacing } from '../styles';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorBanner } from './ErrorBanner';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** A question, open for as long as it is mounted. `errorMessage` says why confirming failed. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  errorMessage,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay onClose={onCancel} style={styles.overlay}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          <ErrorBanner message={errorMessage} />
        </ScrollView>
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </ButtonRow>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '85%',
    gap: spacing.xl,
    padding: spacing.xl,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  content: { gap: spacing.md },
}));
