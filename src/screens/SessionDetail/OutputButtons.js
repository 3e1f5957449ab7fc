import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { isSessionEditable } from '../../domain/sessions';
import { ROUTES } from '../../navigation/routes';
import { FIXED_LAYOUT_FONT_SCALE } from '../../styles';

export function OutputButtons({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Without their icons, enlarged labels still share one line of the fixed footer.
  const hasIcons = useWindowDimensions().fontScale <= FIXED_LAYOUT_FONT_SCALE;
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={hasIcons && 'tray-arrow-up'}
        label={t('results.detail.export')}
        onPress={() => navigation.navigate(ROUTES.Export, { sessionIds: [session.id] })}
      />
      <Button
        variant={isSessionEditable(session) ? 'secondary' : 'primary'}
        icon={hasIcons && 'file-chart-outline'}
        label={t('results.detail.createReport')}
        onPress={() => navigation.navigate(ROUTES.Report, { sessionId: session.id })}
      />
    </ButtonRow>
  );
}
