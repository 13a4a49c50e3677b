import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../utils/layout';

/** Buttons side by side; they stack when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={layout.wrap}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' } });
