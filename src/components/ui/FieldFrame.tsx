import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '../../theme';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldLabels {
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldFrame({
  label,
  hint,
  error,
  isFocused,
  children,
}: FieldFrameProps): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption" tone="quiet">
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {children}
      </View>
      {Boolean(error) && (
        <AppText role="alert" variant="caption" tone="danger">
          {error}
        </AppText>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="caption" tone="quiet">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    minHeight: layout.controlHeight,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
});
