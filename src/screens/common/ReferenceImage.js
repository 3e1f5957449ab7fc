import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Image } from '../../components/Image';
import { Text } from '../../components/Text';
import { createStylesHook, FIXED_LAYOUT_FONT_SCALE, spacing } from '../../styles';
import { useWorkspace } from '../hooks/useWorkspace';

/**
 * Fills `style` with a catalogue image, or with a placeholder until its file is on the phone.
 * With `isCompact` the placeholder's text is only its label. Without `label` the image is decorative.
 */
export const ReferenceImage = observer(function ReferenceImage({
  image,
  label,
  contentFit = 'cover',
  isCompact = false,
  style,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = useWorkspace().catalogueStore.getImageUri(image);
  if (uri) {
    return (
      <View style={[styles.frame, style]}>
        <Image
          testID={`referenceImage-${image.id}`}
          source={{ uri }}
          recyclingKey={image.remoteKey}
          contentFit={contentFit}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('catalogue.placeholder')}
      style={[styles.frame, style, styles.placeholder]}
    >
      <Icon name="image-sync-outline" size={isCompact ? 22 : 32} />
      {!isCompact && (
        <Text
          variant="secondary"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          style={styles.text}
        >
          {t('catalogue.placeholder')}
        </Text>
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  frame: { overflow: 'hidden' },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
  text: { paddingHorizontal: spacing.md },
}));
