import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Row';

interface DetailRowProps {
  label: string;
  value: string;
  tone?: Tone;
}

export function DetailRow({
  label,
  value,
  tone,
}: DetailRowProps): ReactElement {
  return (
    <Row isSpread style={styles.row}>
      <AppText variant="caption" tone="quiet">
        {label}
      </AppText>
      <AppText variant="detail" tone={tone}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
});
