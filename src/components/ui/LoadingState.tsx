import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  selectIsOffline,
  useConnectionStore,
} from '../../stores/connectionStore';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { EmptyState } from './EmptyState';

interface LoadingStateProps {
  /** One line, for use inside a card. */
  isCompact?: boolean;
}

const SKELETON_ROW_KEYS = [1, 2, 3];

/** Stands in for data that has not arrived: a skeleton, or the reason when offline. */
export function LoadingState({ isCompact }: LoadingStateProps): ReactElement {
  const { t } = useTranslation();
  if (useConnectionStore(selectIsOffline)) {
    const message = t('connection.notCached');
    return isCompact ? (
      <AppText variant="caption" tone="quiet">
        {message}
      </AppText>
    ) : (
      <EmptyState icon={CloudOff} message={message} />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.skeleton}
    >
      {isCompact ? (
        <View style={styles.bar} />
      ) : (
        SKELETON_ROW_KEYS.map((key) => (
          <Card key={key}>
            <View style={styles.bar} />
            <View style={[styles.bar, styles.shortBar]} />
          </Card>
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  bar: {
    height: 14,
    marginVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.divider,
  },
  shortBar: { width: '45%', backgroundColor: colors.raised },
});
