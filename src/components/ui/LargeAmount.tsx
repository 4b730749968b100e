import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Money } from '../../../domain';
import { useFormat } from '../../i18n';
import { textStyles } from '../../theme';
import { AppText } from './AppText';

interface LargeAmountProps extends Money {
  isCentered?: boolean;
}

/** An upper bound for a grouped amount in Inter Bold, in em. */
const MEAN_CHARACTER_WIDTH = 0.6;

/** A screen's main figure. It shrinks so that the digits stay on one line. */
export function LargeAmount({
  amount,
  currency,
  isCentered,
}: LargeAmountProps): ReactElement {
  const text = useFormat().formatAmount(amount, currency);
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const fontSize = Math.min(
    textStyles.figure.fontSize,
    width / (text.length * MEAN_CHARACTER_WIDTH * fontScale)
  );

  return (
    // A hidden screen reports a width of 0.
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
    >
      <AppText
        variant="figure"
        isCentered={isCentered}
        style={[styles.figure, { fontSize }]}
      >
        {text}{' '}
        <AppText variant="strong" tone="quiet" style={styles.currency}>
          {currency}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  figure: { fontVariant: ['tabular-nums'], lineHeight: 42 },
  // A nested line height applies to the whole line, and a smaller one would clip the digits.
  currency: { lineHeight: 42 },
});
