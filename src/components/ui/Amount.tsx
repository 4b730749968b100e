import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Money } from '../../../domain';
import { useFormat } from '../../i18n';
import type { Tone } from '../../theme';
import { AppText } from './AppText';

interface AmountProps extends Money {
  tone?: Tone;
}

export function Amount({ amount, currency, tone }: AmountProps): ReactElement {
  const { formatAmount } = useFormat();
  return (
    <AppText variant="strong" tone={tone} style={styles.amount}>
      {formatAmount(amount, currency)}{' '}
      <AppText variant="label" tone="quiet">
        {currency}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: {
    marginLeft: 'auto',
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
});
