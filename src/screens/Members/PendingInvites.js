import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { useFormatters } from '../../i18n/formatters';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { spacing } from '../../styles';
import { useFarmStore } from '../hooks/useFarmStore';
import { ActionDialog } from '../shared/ActionDialog';

function InviteRow({ farm, invite, onRevoked }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const farmStore = useFarmStore();
  const [isConfirming, setIsConfirming] = useState(false);
  const { email } = invite;

  async function revokeInvite() {
    await farmStore.revokeInvite(farm.id, invite.id);
    onRevoked();
  }

  return (
    <View style={styles.row}>
      <ListRow
        icon="email-outline"
        title={email}
        subtitle={t('farms.invites.expiry', { date: formatDateTime(invite.expiresAt) })}
        trailing={
          <IconButton
            icon="close"
            label={t('farms.invites.revokeLabel', { email })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ActionDialog
          isDestructive
          title={t('farms.invites.revokeTitle')}
          message={t('farms.invites.revokeMessage', { email, farm: farm.name })}
          confirmLabel={t('farms.invites.revoke')}
          onConfirm={revokeInvite}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

/** `query` is the result of `useInvites`. */
export function PendingInvites({ farm, query }) {
  const { t } = useTranslation();
  if (query.isLoading) return <LoadingState />;
  if (query.error) {
    return (
      <Banner
        tone="warning"
        title={t('farms.invites.loadFailed')}
        message={getErrorMessage(t, query.error)}
        action={{ label: t('common.retry'), onPress: query.reload }}
      />
    );
  }
  if (query.invites.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('farms.invites.title')} style={styles.heading} />
      <RowGroup>
        {query.invites.map((invite) => (
          <InviteRow key={invite.id} farm={farm} invite={invite} onRevoked={query.reload} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  // The icon button brings its own padding.
  row: { marginRight: -spacing.md },
});
