import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CaptionedTile } from '../../components/CaptionedTile';
import { screenContentStyle } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { LOBE_CODES } from '../../domain/lungMethods';
import { getTopic } from '../../domain/referenceTopics';
import { useReferenceText } from '../../i18n/referenceText';
import { sizes, spacing } from '../../styles';
import { ReferenceImage } from '../common/ReferenceImage';

/** In dp at the default text size. In a narrower window, two columns break the labels' words. */
const TWO_COLUMN_MINIMUM_WIDTH = 270;

function getColumnCount({ width, fontScale }) {
  if (width >= sizes.contentWidth) return 3;
  return width / fontScale >= TWO_COLUMN_MINIMUM_WIDTH ? 2 : 1;
}

/** Splits each section into rows of `columnCount` cells; the last row is padded with undefined. */
function createRows(sections, columnCount) {
  return sections.flatMap((section) =>
    Array.from({ length: Math.ceil(section.images.length / columnCount) }, (_, rowIndex) => ({
      key: section.images[rowIndex * columnCount].id,
      section,
      isFirst: rowIndex === 0,
      cells: Array.from(
        { length: columnCount },
        (__, columnIndex) => section.images[rowIndex * columnCount + columnIndex],
      ),
    })),
  );
}

function ImageTile({ image, method, onPress }) {
  const { getLabel, formatScore } = useReferenceText(method);
  const lines = [getLabel(image), formatScore(image)];
  const isScoreFirst = image.organ !== 'heart' && getTopic(image).scale !== null;
  const [title, subtitle] = isScoreFirst ? lines.reverse() : lines;
  return (
    <CaptionedTile title={title} subtitle={subtitle} onPress={onPress} style={styles.tile}>
      <ReferenceImage image={image} style={styles.image} />
    </CaptionedTile>
  );
}

function ImageRow({ row: { section, isFirst, cells }, method, onOpenImage }) {
  const { t } = useTranslation();
  const { id, images } = section;
  return (
    <>
      {isFirst && (
        <SectionHeading
          title={LOBE_CODES.includes(id) ? t(`domain.lobe.${id}`) : t(`catalogue.topic.${id}`)}
          note={t('catalogue.pictureCount', { count: images.length })}
          style={styles.heading}
        />
      )}
      <View style={styles.row}>
        {cells.map((image, index) => (
          <View key={image?.id ?? index} style={styles.cell}>
            {image && (
              <ImageTile image={image} method={method} onPress={() => onOpenImage(image.id)} />
            )}
          </View>
        ))}
      </View>
    </>
  );
}

export function ImageGrid({ sections, method, onOpenImage, ...listProps }) {
  const columnCount = getColumnCount(useWindowDimensions());
  return (
    <FlatList
      {...listProps}
      data={createRows(sections, columnCount)}
      renderItem={({ item }) => <ImageRow row={item} method={method} onOpenImage={onOpenImage} />}
      windowSize={5}
      contentContainerStyle={screenContentStyle}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.md },
  cell: { flex: 1 },
  tile: { flexGrow: 1 },
  image: { aspectRatio: 1 },
});
