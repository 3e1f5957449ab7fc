import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../styles';
import { SessionRow } from './SessionRow';

/** With `farmId`, the rows leave out the farm's name and "All sessions" opens that farm's. */
export function RecentSessions({ rows, farmId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allSessionsButton = (
    <Button
      variant="text"
      size="small"
      label={t('home.allSessions')}
      onPress={() => navigation.navigate(ROUTES.AllSessions, farmId && { farmId })}
      style={styles.allSessionsButton}
    />
  );
  return (
    <View style={styles.section}>
      <SectionHeading title={t('home.recent')} trailing={allSessionsButton} />
      <RowGroup>
        {rows.map((row) => (
          <SessionRow key={row.session.id} {...row} isFarmNameHidden={Boolean(farmId)} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.sm },
  allSessionsButton: { paddingHorizontal: 0 },
});
