import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import type { Account, Payment, UserRequest } from '../../../../domain';
import { useCanAct } from '../../../hooks/useCanAct';
import { spacing } from '../../../theme';
import { AccountRow } from '../../balances';
import { PaymentRow } from '../../payments';
import {
  AppText,
  Button,
  EmptyState,
  ListSeparator,
  listStyles,
  SectionTitle,
} from '../../ui';
import { RequestRow } from '../../users';
import { useSearch } from '../hooks/useSearch';

interface SearchResultsProps {
  query: string;
}

type Result = Payment | Account | UserRequest;

function renderResult({ item }: { item: Result }): ReactElement {
  if ('beneficiaryName' in item) {
    return <PaymentRow payment={item} />;
  }
  return 'requestedRoles' in item ? (
    <RequestRow request={item} />
  ) : (
    <AccountRow account={item} />
  );
}

export const SearchResults = memo(function Results({
  query,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const canAct = useCanAct();
  const { payments, accounts, requests, hasMore, loadMore } = useSearch(query);
  // Payments come last, because they can run to thousands.
  const sections = [
    { key: 'accounts', title: t('search.accounts'), data: accounts },
    { key: 'requests', title: t('users.requests'), data: requests },
    { key: 'payments', title: t('tabs.Payments'), data: payments },
  ].filter(({ data }) => data.length > 0);

  return (
    <SectionList<Result, { title: string }>
      sections={sections}
      renderItem={renderResult}
      // Keys by position, so that a keystroke updates the rows instead of remounting them.
      keyExtractor={(_item, index) => String(index)}
      renderSectionHeader={({ section }) => (
        <SectionTitle title={section.title} />
      )}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      maxToRenderPerBatch={3}
      windowSize={2}
      contentContainerStyle={listStyles.content}
      ItemSeparatorComponent={ListSeparator}
      ListEmptyComponent={
        <EmptyState
          icon={Search}
          message={query ? t('search.noResults') : t('search.hint')}
        />
      }
      ListHeaderComponent={
        hasMore && query ? (
          <View style={styles.coverage}>
            <AppText variant="caption" tone="quiet" isCentered>
              {t('search.partial')}
            </AppText>
            <Button
              variant="link"
              label={t('search.loadMore')}
              isDisabled={!canAct}
              onPress={loadMore}
            />
          </View>
        ) : null
      }
    />
  );
});

const styles = StyleSheet.create({
  coverage: { paddingTop: spacing.sm },
});
