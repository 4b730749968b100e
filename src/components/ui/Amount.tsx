import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Money } from '../../../domain';
import { useFormat } from '../../i18n';
import type { Tone } from '../../theme';
import { AppText } from './AppText';

interface AmountProps extends Money {
  tone?: Tone;
}

/** At normal text size, in a list row on a 320 dp screen. */
const CHARACTERS_PER_LINE = 23;

export function Amount({ amount, currency, tone }: AmountProps): ReactElement {
  const text = useFormat().formatAmount(amount, currency);
  // Large text stops growing before it would break the number across lines.
  const maxFontSizeMultiplier = Math.max(CHARACTERS_PER_LINE / text.length, 1);
  return (
    <AppText
      variant="strong"
      tone={tone}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={styles.amount}
    >
      {text}{' '}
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
