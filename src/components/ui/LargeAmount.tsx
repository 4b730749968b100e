import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Money } from '../../../domain';
import { useFormat } from '../../i18n';
import { textStyles } from '../../theme';
import { AppText } from './AppText';

interface LargeAmountProps extends Money {
  isCentered?: boolean;
}

/** An upper bound for a grouped amount in Inter Bold, in em. */
const MEAN_CHARACTER_WIDTH = 0.6;
const CURRENCY_WIDTH = 48;
const LINE_HEIGHT_RATIO = 1.25;

/** A screen's main figure. It shrinks to stay on one line, but not below body text. */
export function LargeAmount({
  amount,
  currency,
  isCentered,
}: LargeAmountProps): ReactElement {
  const text = useFormat().formatAmount(amount, currency);
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const fittingSize =
    (width / fontScale - CURRENCY_WIDTH) / (text.length * MEAN_CHARACTER_WIDTH);
  const fontSize = Math.min(
    textStyles.figure.fontSize,
    Math.max(fittingSize, textStyles.body.fontSize / fontScale)
  );
  // A nested line height applies to the whole line, so both parts share one.
  const lineHeight = Math.max(
    fontSize * LINE_HEIGHT_RATIO,
    textStyles.strong.lineHeight
  );

  return (
    <AppText
      variant="figure"
      isCentered={isCentered}
      style={[styles.figure, { fontSize, lineHeight }]}
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
    >
      {text}{' '}
      <AppText variant="strong" tone="quiet" style={{ lineHeight }}>
        {currency}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'stretch', fontVariant: ['tabular-nums'] },
});
