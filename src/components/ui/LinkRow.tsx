import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { cardStyles } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface LinkRowProps {
  title: string;
  description?: string;
  /** True for a list item; false for a row inside a Card. */
  isCard?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** A value or pill, shown before the chevron. */
  children?: ReactNode;
}

export function LinkRow({
  title,
  description,
  isCard,
  isDisabled,
  onPress,
  children,
}: LinkRowProps): ReactElement {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[isCard && cardStyles.plain, styles.row]}
    >
      <Row isSpread style={styles.content}>
        <View style={[styles.text, isCard && styles.cardText]}>
          <AppText variant={isCard ? 'strong' : 'body'}>{title}</AppText>
          {Boolean(description) && (
            <AppText variant="caption" tone="quiet">
              {description}
            </AppText>
          )}
        </View>
        {children}
      </Row>
      <Icon icon={ChevronRight} tone="quiet" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flex: 1, rowGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  // Wraps the text before it pushes a pill onto the next line.
  cardText: { flexBasis: 150 },
});
