import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import { Row } from './Row';

interface ButtonRowProps {
  children: ReactNode;
}

/** The last button is the main one and takes most of the spare width. */
export function ButtonRow({ children }: ButtonRowProps): ReactElement {
  const buttons = Children.toArray(children);
  return (
    <Row style={styles.row}>
      {buttons.map((button, index) => (
        <View
          key={index}
          style={[styles.cell, index === buttons.length - 1 && styles.mainCell]}
        >
          {button}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: layout.sheetWidth, alignSelf: 'flex-end' },
  cell: { flexGrow: 1, flexShrink: 1 },
  mainCell: { flexGrow: 4 },
});
