import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Chip } from '../../ui';
import {
  formatListCount,
  usePaymentList,
  type PaymentView,
} from '../hooks/usePaymentList';

interface ViewChipsProps {
  view: PaymentView;
  onChange: (view: PaymentView) => void;
}

const STATUS_VIEWS = [
  'draft',
  'pending_authorization',
  'authorized',
  'released',
  'rejected',
] as const;

export function ViewChips({ view, onChange }: ViewChipsProps): ReactElement {
  const { t } = useTranslation();
  const needsAction = usePaymentList('needsAction');
  const countSuffix = needsAction?.payments.length
    ? ` · ${formatListCount(needsAction)}`
    : '';
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t('list.needsAction') + countSuffix}
        isSelected={view === 'needsAction'}
        onPress={() => onChange('needsAction')}
      />
      {STATUS_VIEWS.map((status) => (
        <Chip
          key={status}
          label={t(`status.${status}`)}
          isSelected={view === status}
          onPress={() => onChange(status)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
