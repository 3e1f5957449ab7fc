import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { CaptionedTile } from '../../components/CaptionedTile';
import { EmptyState } from '../../components/EmptyState';
import { isSessionEditable } from '../../domain/sessions';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../styles';
import { PhotoImage } from '../common/PhotoImage';
import { tabStyles } from './tabStyles';

const COLUMN_COUNT = 2;
const COLUMN_GAP = spacing.md;

function PhotoTile({ photo, isReadOnly }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CaptionedTile
      title={t('domain.pig', { pigNo: photo.pigNo })}
      subtitle={t(`domain.organ.${photo.organ}`)}
      onPress={() => navigation.navigate(ROUTES.PhotoViewer, { photoId: photo.id, isReadOnly })}
      style={styles.tile}
    >
      <PhotoImage photo={photo} style={styles.image} />
    </CaptionedTile>
  );
}

export function PhotosTab({ session, photos, status, onSelectTab }) {
  const { t } = useTranslation();
  const isEditable = isSessionEditable(session);
  const pigsAction = { label: t('results.photos.openPigs'), onPress: () => onSelectTab('pigs') };
  return (
    <FlatList
      data={photos}
      numColumns={COLUMN_COUNT}
      renderItem={({ item }) => <PhotoTile photo={item} isReadOnly={!isEditable} />}
      initialNumToRender={4}
      windowSize={5}
      columnWrapperStyle={styles.row}
      contentContainerStyle={tabStyles.content}
      ListHeaderComponent={status}
      ListEmptyComponent={
        <EmptyState
          icon="camera-outline"
          title={t('results.photos.emptyTitle')}
          message={t('results.photos.emptyMessage')}
          action={isEditable && pigsAction}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -COLUMN_GAP / 2 },
  tile: { width: `${100 / COLUMN_COUNT}%`, paddingHorizontal: COLUMN_GAP / 2 },
  image: { width: '100%', aspectRatio: 4 / 3 },
});
