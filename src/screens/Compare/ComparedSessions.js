import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../i18n/formatters';
import { ROUTES } from '../../navigation/routes';

/** The full name of each column, in column order. */
export function ComparedSessions({ sessions }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const describeSession = ({ date, context, status }) =>
    joinDetails([formatDate(date), t(`domain.context.${context}`), t(`domain.status.${status}`)]);
  return (
    <>
      <SectionHeading title={t('results.compare.sessions')} />
      <RowGroup>
        {sessions.map((session) => (
          <ListRow
            key={session.id}
            title={session.batchId}
            subtitle={describeSession(session)}
            onPress={() => navigation.navigate(ROUTES.SessionDetail, { sessionId: session.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
