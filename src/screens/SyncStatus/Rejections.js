import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { getSessionTitle } from '../../domain/sessions';
import { ROUTES } from '../../navigation/routes';
import { TruncatedRows } from './TruncatedRows';

function getTitle(t, rejection) {
  const { recordTable, farmName, pigNo } = rejection;
  if (recordTable === 'Farm') return farmName;
  if (recordTable === 'Session') return getSessionTitle(rejection);
  const record =
    recordTable === 'Photo'
      ? t('sync.rejections.photoOfPig', { pigNo })
      : t('domain.pig', { pigNo });
  return `${record} · ${getSessionTitle(rejection)}`;
}

// A newer server can send a code that this version has no translation for.
function getReason(t, { code }) {
  return t(`sync.rejections.reason.${code}`, { defaultValue: t('sync.rejections.unknownReason') });
}

function getRoute({ recordTable, recordId, farmId, sessionId }) {
  if (recordTable === 'Farm') return [ROUTES.FarmForm, { farmId }];
  if (recordTable === 'PigRecord') return [ROUTES.Scoring, { sessionId, pigId: recordId }];
  return [ROUTES.SessionDetail, { sessionId }];
}

export function Rejections({ rejections }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('sync.rejections.title')}>
      <TruncatedRows
        items={rejections}
        renderRow={(rejection) => (
          <ListRow
            key={rejection.recordId}
            title={getTitle(t, rejection)}
            subtitle={getReason(t, rejection)}
            onPress={() => navigation.navigate(...getRoute(rejection))}
          />
        )}
      />
    </Section>
  );
}
