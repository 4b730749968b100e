import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isAwaitingDecision, MAX_BATCH_SIZE } from '../../../../domain';
import { useCanAct } from '../../../hooks/useCanAct';
import { spacing } from '../../../theme';
import { AppText, Button, IconButton } from '../../ui';
import type { PaymentView } from '../hooks/usePaymentList';
import type { Selection } from '../hooks/useSelection';
import { countFilters, type PaymentFilters } from '../utils/filters';
import { FilterSheet } from './FilterSheet';

interface ListToolbarProps {
  view: PaymentView;
  filters: PaymentFilters;
  selection: Selection;
  onFiltersChange: (filters: PaymentFilters) => void;
}

export function ListToolbar({
  view,
  filters,
  selection,
  onFiltersChange,
}: ListToolbarProps): ReactElement {
  const { t } = useTranslation();
  const canAct = useCanAct();
  const [isFiltering, setIsFiltering] = useState(false);
  const isByValueDate =
    view === 'needsAction' || isAwaitingDecision({ status: view });
  const filterCount = countFilters(filters);
  const selectPageLabel = selection.hasNextPage
    ? t('selection.next', { limit: MAX_BATCH_SIZE })
    : t('selection.all');

  return (
    <View style={styles.toolbar}>
      <AppText
        variant="caption"
        tone="quiet"
        numberOfLines={2}
        style={styles.order}
      >
        {filterCount > 0
          ? t('filters.active', { total: filterCount })
          : t(isByValueDate ? 'list.byValueDate' : 'list.newestFirst')}
      </AppText>
      <IconButton
        icon={ListFilter}
        tone="accent"
        label={t('filters.title')}
        badge={filterCount > 0 ? String(filterCount) : undefined}
        onPress={() => setIsFiltering(true)}
      />
      {selection.canStart && (
        <Button
          variant="link"
          label={selection.isActive ? selectPageLabel : t('selection.start')}
          isDisabled={!canAct}
          onPress={
            selection.isActive ? selection.selectPage : selection.startSelection
          }
          style={styles.select}
        />
      )}
      {isFiltering && (
        <FilterSheet
          filters={filters}
          hasApprovalFilter={view === 'needsAction'}
          onChange={onFiltersChange}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  order: { flex: 1 },
  select: { maxWidth: '50%' },
});
