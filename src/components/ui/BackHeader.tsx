import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface BackHeaderProps {
  title: string;
  caption?: string;
}

export function BackHeader({ title, caption }: BackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        tone="accent"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <AppText role="heading" variant="strong" style={styles.title}>
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" tone="quiet">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  title: { flexGrow: 1, marginRight: spacing.sm, fontSize: 17 },
});
