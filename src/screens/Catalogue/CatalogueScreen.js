import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TitleBar } from '../../components/TitleBar';
import { ORGANS } from '../../domain/organs';
import { listSections } from '../../domain/referenceTopics';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../styles';
import { useDefaultLungMethod } from '../hooks/useDefaultLungMethod';
import { useWorkspace } from '../hooks/useWorkspace';
import { AboutPicturesRow } from '../common/AboutPicturesRow';
import { CalibrationCard } from './CalibrationCard';
import { CatalogueEmptyState } from './CatalogueEmptyState';
import { CatalogueFilters } from './CatalogueFilters';
import { DownloadProgress, OfflineBadge } from './DownloadStatus';
import { ImageGrid } from './ImageGrid';

const NO_FILTER = { topicId: null, value: null };

export const CatalogueScreen = observer(function CatalogueScreen({ navigation }) {
  const { t } = useTranslation();
  const { catalogueStore } = useWorkspace();
  const defaultMethod = useDefaultLungMethod();
  const [selection, setSelection] = useState({ organ: ORGANS[0], ...NO_FILTER });
  const filter = { method: defaultMethod, ...selection };
  const changeFilter = (changes) => setSelection({ ...selection, ...changes });
  const { organ, method: lungMethod } = filter;
  const sections = listSections(catalogueStore.images, filter);
  const hasImages = catalogueStore.images.length > 0;

  useFocusEffect(
    useCallback(() => {
      catalogueStore.refresh();
    }, [catalogueStore]),
  );

  function openImage(imageId) {
    const imageIds = sections.flatMap((section) => section.images.map((image) => image.id));
    navigation.navigate(ROUTES.CatalogueImage, { imageId, imageIds, lungMethod });
  }

  const openCriteria = () => navigation.navigate(ROUTES.Reference, { organ, lungMethod });

  const screenHeader = (
    <>
      <TitleBar title={t('catalogue.title')} trailing={<OfflineBadge />} />
      <SegmentedControl
        options={ORGANS.map((value) => ({ value, label: t(`domain.organ.${value}`) }))}
        value={organ}
        onChange={(value) => changeFilter({ organ: value, ...NO_FILTER })}
        style={styles.organs}
      />
    </>
  );

  const listHeader = hasImages && (
    <View style={styles.listHeader}>
      <DownloadProgress />
      <CalibrationCard onPress={() => navigation.navigate(ROUTES.Calibration, { organ })} />
      <View style={styles.toolbar}>
        <View style={styles.filters}>
          <CatalogueFilters filter={filter} onChange={changeFilter} />
        </View>
        <IconButton
          icon="book-open-outline"
          color="primary"
          label={t('criteria.title')}
          onPress={openCriteria}
        />
      </View>
    </View>
  );

  const listFooter = (
    <RowGroup style={styles.links}>
      <ListRow icon="book-open-outline" title={t('criteria.title')} onPress={openCriteria} />
      <AboutPicturesRow />
    </RowGroup>
  );

  return (
    <Screen isScrollable={false} header={screenHeader}>
      <ImageGrid
        key={organ}
        sections={sections}
        method={lungMethod}
        onOpenImage={openImage}
        ListHeaderComponent={listHeader || null}
        ListEmptyComponent={<CatalogueEmptyState onShowAll={() => changeFilter(NO_FILTER)} />}
        ListFooterComponent={listFooter}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  organs: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  listHeader: { gap: spacing.sm },
  toolbar: { flexDirection: 'row', marginRight: -spacing.sm },
  filters: { flex: 1 },
  links: { marginTop: spacing.md },
});
