import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { isSessionEditable } from '../../domain/sessions';
import { ROUTES } from '../../navigation/routes';

export function OutputButtons({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="tray-arrow-up"
        label={t('results.detail.export')}
        onPress={() => navigation.navigate(ROUTES.Export, { sessionIds: [session.id] })}
      />
      <Button
        variant={isSessionEditable(session) ? 'secondary' : 'primary'}
        icon="file-chart-outline"
        label={t('results.detail.createReport')}
        onPress={() => navigation.navigate(ROUTES.Report, { sessionId: session.id })}
      />
    </ButtonRow>
  );
}
