import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

const INPUT_DELAY_MS = 400;

/** Ignores touches just after a scene appears, so that a double tap does not act on two scenes. */
export function InputDelay({children}: {children: ReactNode}): ReactElement {
  const [isInputEnabled, setIsInputEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsInputEnabled(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View
      collapsable={false}
      style={[styles.scene, !isInputEnabled && styles.disabled]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {flex: 1},
  disabled: {pointerEvents: 'none'},
});
