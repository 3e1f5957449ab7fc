import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useReportText } from '../../i18n/reportText';
import { MAXIMUM_PHOTO_COUNT } from '../../stores/ReportStore';
import { createStylesHook, FIXED_LAYOUT_FONT_SCALE, radius, spacing } from '../../styles';
import { PhotoImage } from '../common/PhotoImage';

const TILE_SIZE = 132;

function PhotoCheckbox({ photo, isChecked, disabled, onPress }) {
  const styles = useStyles();
  const caption = useReportText().describePhoto(photo);
  return (
    <Touchable
      role="checkbox"
      aria-label={caption}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.frame, isChecked && styles.checkedFrame, disabled && styles.disabled]}>
        <PhotoImage photo={photo} style={styles.image} />
        <View style={styles.checkmark}>
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isChecked ? 'primary' : 'textSecondary'}
          />
        </View>
      </View>
      <Text variant="secondary" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
        {caption}
      </Text>
    </Touchable>
  );
}

export const PhotoPicker = observer(function PhotoPicker({ store, photos }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedPhotos = store.filterSelected(photos);
  const selectedCount = selectedPhotos.length;
  const isFull = selectedCount >= MAXIMUM_PHOTO_COUNT;

  function renderPhoto({ item: photo }) {
    const isChecked = selectedPhotos.includes(photo);
    const otherPhotos = selectedPhotos.filter(({ id }) => id !== photo.id);
    return (
      <PhotoCheckbox
        photo={photo}
        isChecked={isChecked}
        disabled={isFull && !isChecked}
        onPress={() => store.selectPhotos(isChecked ? otherPhotos : [...otherPhotos, photo])}
      />
    );
  }

  return (
    <Card isPadded={false}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <SectionHeading title={t('report.photos')} />
          <Text variant="secondary" color="textSecondary">
            {t('report.selectedPhotos', { selectedCount, totalCount: photos.length })}
            {photos.length > MAXIMUM_PHOTO_COUNT &&
              ` · ${t('report.photoLimit', { maximum: MAXIMUM_PHOTO_COUNT })}`}
          </Text>
        </View>
        {selectedCount > 0 && (
          <Button
            variant="text"
            size="small"
            label={t('report.clearPhotos')}
            onPress={() => store.selectPhotos([])}
          />
        )}
      </View>
      <FlatList
        horizontal
        data={photos}
        renderItem={renderPhoto}
        initialNumToRender={6}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
    </Card>
  );
});

const useStyles = createStylesHook((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 64, paddingRight: spacing.xs },
  titles: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.md },
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  tile: { width: TILE_SIZE, gap: spacing.xs, marginHorizontal: spacing.xs },
  frame: {
    height: TILE_SIZE,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  checkedFrame: { borderColor: colors.primary },
  disabled: { opacity: 0.4 },
  image: { width: '100%', height: '100%' },
  checkmark: {
    position: 'absolute',
    top: 0,
    left: 0,
    padding: 2,
    borderBottomRightRadius: radius.badge,
    backgroundColor: colors.surface,
  },
}));
