import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCopyText } from '../../hooks/useCopyText';
import { spacing } from '../../theme';
import { DetailRow } from './DetailRow';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CopyRowProps {
  label: string;
  value: string;
  /** Defaults to `value`. */
  copiedText?: string;
}

export function CopyRow({
  label,
  value,
  copiedText = value,
}: CopyRowProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <Touchable
      aria-label={`${label}: ${value}. ${t('common.copy')}`}
      onPress={() => copyText(copiedText)}
      style={styles.row}
    >
      <View style={styles.detail}>
        <DetailRow label={label} value={value} />
      </View>
      <Icon icon={Copy} tone="quiet" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  detail: { flex: 1 },
});
