import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { spacing, useIsTextEnlarged } from '../../styles';
import { useWorkspace } from '../hooks/useWorkspace';
import { RoleBadge } from '../common/RoleBadge';
import { MemberMenu } from './MemberMenu';

export function MemberRow({ farm, member, hasActions }) {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const isTextEnlarged = useIsTextEnlarged();
  return (
    <View style={styles.row}>
      <View accessible style={styles.person}>
        {!isTextEnlarged && <Avatar name={member.name} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{member.name}</Text>
          {Boolean(member.organisation) && (
            <Text variant="secondary" color="textSecondary">
              {member.organisation}
            </Text>
          )}
          <Text variant="secondary" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {member.email}
          </Text>
          <View style={styles.badges}>
            <RoleBadge farmRole={member.role} />
            {member.userId === userId && <Badge label={t('farms.members.you')} />}
          </View>
        </View>
      </View>
      {hasActions && <MemberMenu farm={farm} member={member} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  person: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingRight: spacing.xs },
  texts: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
