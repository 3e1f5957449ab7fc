import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import { spacing } from '../../styles';
import { useFarmStore } from '../hooks/useFarmStore';
import { ActionDialog } from '../common/ActionDialog';

export function InviteRow({ farm, invite: { id, email, expiresAt }, onStale }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const farmStore = useFarmStore();
  const [isConfirming, setIsConfirming] = useState(false);

  // A refusal makes the list stale too: the invitation may have been used meanwhile.
  function closeDialog() {
    setIsConfirming(false);
    onStale();
  }

  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('farms.invites.expiry', { date: formatDateTime(expiresAt) })}
        </Text>
      </View>
      <IconButton
        icon="close"
        label={t('farms.invites.revokeLabel', { email })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ActionDialog
          isDestructive
          title={t('farms.invites.revokeTitle')}
          message={t('farms.invites.revokeMessage', { email, farm: farm.name })}
          confirmLabel={t('farms.invites.revoke')}
          onConfirm={() => farmStore.revokeInvite(farm.id, id)}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.md },
});
