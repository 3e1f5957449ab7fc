import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { isSessionEditable } from '../../domain/sessions';
import { ROUTES } from '../../navigation/routes';
import { tabStyles } from './tabStyles';

export function NoPigsState({ session, status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditable = isSessionEditable(session);
  const startAction = {
    label: t('results.detail.startScoring'),
    onPress: () => navigation.navigate(ROUTES.Scoring, { sessionId: session.id }),
  };
  return (
    <ScrollView contentContainerStyle={tabStyles.content}>
      {!isEditable && status}
      <EmptyState
        icon="pig"
        title={t('results.detail.noPigsTitle')}
        message={t('results.detail.noPigsMessage')}
        action={isEditable && startAction}
      />
    </ScrollView>
  );
}
