import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { BackHeader, Field, Screen } from '../ui';
import { SearchResults } from './components/SearchResults';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen hasList header={<BackHeader title={t('search.title')} />}>
      <View style={styles.field}>
        <Field
          autoFocus
          kind="identifier"
          enterKeyHint="search"
          label={t('search.label')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <SearchResults query={deferredQuery.trim()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
