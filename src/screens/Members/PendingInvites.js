import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { LoadingState } from '../../components/LoadingState';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { spacing } from '../../styles';
import { InviteRow } from './InviteRow';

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
          <InviteRow key={invite.id} farm={farm} invite={invite} onStale={query.reload} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
