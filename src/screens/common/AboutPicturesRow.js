import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ROUTES } from '../../navigation/routes';

export function AboutPicturesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="information-outline"
      title={t('catalogue.about.title')}
      subtitle={t('catalogue.about.summary')}
      onPress={() => navigation.navigate(ROUTES.AboutPictures)}
    />
  );
}
