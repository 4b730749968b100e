import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

interface SwitchMarkProps {
  isChecked: boolean;
}

/** Only the drawing: the whole row is the switch, so that the target is thumb-sized. */
export function SwitchMark({ isChecked }: SwitchMarkProps): ReactElement {
  return (
    <View style={[styles.track, isChecked && styles.checkedTrack]}>
      <View style={[styles.thumb, isChecked && styles.checkedThumb]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  checkedThumb: { backgroundColor: colors.onAccent },
});
