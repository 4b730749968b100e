import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { colors, layout, radii, spacing } from '../../../theme';
import { AppText, Icon, Touchable } from '../../ui';

export function SearchBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Search')} style={styles.bar}>
      <Icon icon={Search} tone="quiet" size={20} />
      <AppText tone="quiet">{t('search.label')}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    minHeight: layout.controlHeight,
    marginRight: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xxl,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
});
