import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { User, UserChangeKind } from '../../../../domain';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useFormat } from '../../../i18n';
import { spacing } from '../../../theme';
import { AppText, Card, LoadingState } from '../../ui';
import { describeRoles } from '../utils/describeRoles';

interface UserHistoryProps {
  user: User;
}

const KINDS_THAT_SET_ROLES: UserChangeKind[] = [
  'added',
  'approved',
  'roles_changed',
];

export function UserHistory({ user }: UserHistoryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { data: changes } = useLiveQuery(`changes:${user.id}`, (database) =>
    database.watchUserChanges(user.orgId, user.id)
  );
  return (
    <Card title={t('users.history')}>
      {!changes && <LoadingState isCompact />}
      {changes?.map(({ id, kind, roles, actorName, reason, at }) => (
        <View key={id} accessible style={styles.change}>
          <AppText variant="label">{t(`users.change.${kind}`)}</AppText>
          {KINDS_THAT_SET_ROLES.includes(kind) && (
            <AppText variant="detail">{describeRoles(t, roles)}</AppText>
          )}
          {reason && (
            <AppText variant="detail">
              {t('common.reasonValue', { reason })}
            </AppText>
          )}
          <AppText variant="caption" tone="quiet">
            {actorName ?? t('users.bankOperator')} · {formatDateTime(at)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  change: { paddingVertical: spacing.xs },
});
