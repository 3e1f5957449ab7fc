import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { countPigs } from '../../domain/sessions';
import { useFormatters } from '../../i18n/formatters';
import { ROUTES } from '../../navigation/routes';
import { useWorkspace } from '../hooks/useWorkspace';
import { ActionDialog } from '../common/ActionDialog';
import { TruncatedRows } from './TruncatedRows';

function DiscardFarmDialog({ farm, onClose }) {
  const { t } = useTranslation();
  const { syncStore } = useWorkspace();

  return (
    <ActionDialog
      isDestructive
      title={t('sync.lostFarm.discardTitle', { farm: farm.name })}
      message={t('sync.lostFarm.discardMessage', {
        count: farm.sessions.length,
        pigs: t('domain.pigCount', { count: countPigs(farm.sessions) }),
      })}
      confirmLabel={t('sync.lostFarm.confirmDiscard')}
      onConfirm={() => syncStore.discardLostFarm(farm.id)}
      onClose={onClose}
    />
  );
}

/** The unsent sessions of a farm that the user can no longer access. */
export function LostFarm({ farm }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const sessionIds = farm.sessions.map(({ id }) => id);
  return (
    <Section title={t('sync.lostFarm.title', { farm: farm.name })}>
      <Text variant="bodySmall" color="textSecondary">
        {t(`sync.lostFarm.reason.${farm.accessStatus}`)}
      </Text>
      <TruncatedRows
        items={farm.sessions}
        renderRow={({ id, batchId, date, pigCount }) => (
          <ListRow
            key={id}
            title={batchId}
            subtitle={`${formatShortDate(date)} · ${t('domain.pigCount', { count: pigCount })}`}
            onPress={() => navigation.navigate(ROUTES.SessionDetail, { sessionId: id })}
          />
        )}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="tray-arrow-up"
          label={t('sync.lostFarm.export')}
          onPress={() => navigation.navigate(ROUTES.Export, { sessionIds })}
        />
        <Button
          variant="dangerSecondary"
          icon="trash-can-outline"
          label={t('common.discard')}
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      {isConfirming && <DiscardFarmDialog farm={farm} onClose={() => setIsConfirming(false)} />}
    </Section>
  );
}
