import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, screenContentStyle } from '../../components/Screen';
import { useReferenceText } from '../../i18n/referenceText';
import { radius, spacing } from '../../styles';
import { useDefaultLungMethod } from '../hooks/useDefaultLungMethod';
import { useWorkspace } from '../hooks/useWorkspace';
import { ZoomableReferenceImage } from '../common/ZoomableReferenceImage';
import { ImageDetails } from './ImageDetails';

const IMAGE_HEIGHT_RATIO = 0.52;

/** A square from edge to edge, or with round corners where the window's height limits it. */
function useImageStyle() {
  const { width, height } = useWindowDimensions();
  const maximumHeight = height * IMAGE_HEIGHT_RATIO;
  if (width <= maximumHeight) return { width, height: width };
  const sideLength = Math.min(width - 2 * spacing.lg, maximumHeight);
  return { width: sideLength, height: sideLength, borderRadius: radius.card, alignSelf: 'center' };
}

export const CatalogueImageScreen = observer(function CatalogueImageScreen({ navigation, route }) {
  const { t } = useTranslation();
  const imageStyle = useImageStyle();
  const { catalogueStore } = useWorkspace();
  const defaultMethod = useDefaultLungMethod();
  const { imageId, imageIds } = route.params;
  const method = route.params.lungMethod ?? defaultMethod;
  const { getLabel } = useReferenceText(method);
  const images = imageIds.flatMap((id) => catalogueStore.getImage(id) ?? []);
  const index = images.findIndex((image) => image.id === imageId);
  const image = images[index];

  if (!image) {
    return (
      <Screen header={<AppBar title={t('catalogue.title')} onBack={navigation.goBack} />}>
        <EmptyState
          icon="image-off-outline"
          title={t('catalogue.removedTitle')}
          message={t('catalogue.removedMessage')}
          action={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  function showNeighbor(step) {
    if (images[index + step]) navigation.setParams({ imageId: images[index + step].id });
  }

  const position = t('catalogue.position', { number: index + 1, imageCount: images.length });
  const header = (
    <AppBar
      title={getLabel(image)}
      subtitle={`${t(`domain.organ.${image.organ}`)} · ${position}`}
      onBack={navigation.goBack}
    />
  );
  const footer = images.length > 1 && (
    <View style={styles.pager}>
      <Button
        variant="secondary"
        icon="chevron-left"
        label={t('catalogue.previous')}
        disabled={index === 0}
        onPress={() => showNeighbor(-1)}
        style={styles.fill}
      />
      <Button
        variant="secondary"
        trailingIcon="chevron-right"
        label={t('catalogue.next')}
        disabled={index === images.length - 1}
        onPress={() => showNeighbor(1)}
        style={styles.fill}
      />
    </View>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <View key={image.id} style={styles.fill}>
        <ZoomableReferenceImage
          image={image}
          label={getLabel(image)}
          onSwipe={showNeighbor}
          style={imageStyle}
        />
        <ScrollView style={styles.fill} contentContainerStyle={styles.details}>
          <ImageDetails image={image} method={method} />
        </ScrollView>
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pager: { flexDirection: 'row', gap: spacing.sm },
  details: { ...screenContentStyle, gap: spacing.md, paddingTop: spacing.lg },
});
