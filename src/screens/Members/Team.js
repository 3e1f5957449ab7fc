import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useWorkspace } from '../hooks/useWorkspace';
import { SignInAgainBanner } from '../common/SignInAgainBanner';
import { InviteSheet } from './InviteSheet';
import { LeaveButton } from './LeaveButton';
import { MemberRow } from './MemberRow';
import { PendingInvites } from './PendingInvites';
import { useInvites } from './useInvites';

export const Team = observer(function Team({ farm, members, pendingCount, header }) {
  const { t } = useTranslation();
  const { isOnline } = useWorkspace().connectivityStore;
  const [isInviting, setIsInviting] = useState(false);
  const invitesQuery = useInvites(farm, isOnline);

  const footer = farm.isOwner ? (
    <Button
      icon="account-plus-outline"
      label={t('farms.invite.action')}
      disabled={!isOnline}
      onPress={() => setIsInviting(true)}
    />
  ) : (
    <LeaveButton farm={farm} pendingCount={pendingCount} disabled={!isOnline} />
  );
  return (
    <Screen header={header} footer={footer}>
      <SignInAgainBanner />
      {!isOnline && (
        <Banner
          tone="warning"
          icon="wifi-off"
          title={t('farms.members.offlineTitle')}
          message={
            farm.isOwner ? t('farms.members.offlineOwner') : t('farms.members.offlineMember')
          }
        />
      )}
      <RowGroup>
        {members.map((member) => (
          <MemberRow
            key={member.userId}
            farm={farm}
            member={member}
            hasActions={isOnline && farm.isOwner && member.role !== 'owner'}
          />
        ))}
      </RowGroup>
      <Text variant="secondary" color="textSecondary">
        {t('farms.members.permissions')}
      </Text>
      {isOnline && farm.isOwner && <PendingInvites farm={farm} query={invitesQuery} />}
      {isInviting && (
        <InviteSheet
          farm={farm}
          onInvited={invitesQuery.reload}
          onClose={() => setIsInviting(false)}
        />
      )}
    </Screen>
  );
});
