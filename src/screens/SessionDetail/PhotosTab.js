import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isSessionEditable } from '../../domain/sessions';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../styles';
import { PhotoImage } from '../shared/PhotoImage';
import { tabStyles } from './tabStyles';

const COLUMN_COUNT = 2;
const COLUMN_GAP = spacing.md;

function PhotoTile({ photo, isReadOnly }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pigName = t('domain.pig', { pigNo: photo.pigNo });
  const organName = t(`domain.organ.${photo.organ}`);
  return (
    <Touchable
      aria-label={`${pigName}, ${organName}`}
      onPress={() => navigation.navigate(ROUTES.PhotoViewer, { photoId: photo.id, isReadOnly })}
      style={styles.tile}
    >
      <Card isPadded={false}>
        <PhotoImage photo={photo} style={styles.image} />
        <View style={styles.caption}>
          <Text variant="label">{pigName}</Text>
          <Text variant="secondary" color="textSecondary">
            {organName}
          </Text>
        </View>
      </Card>
    </Touchable>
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
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
