import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MIN_PADDING = 8;

type PlayScreenProps = {isSunlight: boolean; children: ReactNode};

/** The full-screen stage of a scoring scene, inside the safe area. */
export function PlayScreen({
  isSunlight,
  children,
}: PlayScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View
      className={`flex-1 ${
        isSunlight ? 'bg-sunlightBackground' : 'bg-background'
      }`}
      style={{
        paddingTop: insets.top,
        paddingBottom: Math.max(insets.bottom, MIN_PADDING),
        paddingLeft: Math.max(insets.left, MIN_PADDING),
        paddingRight: Math.max(insets.right, MIN_PADDING),
      }}>
      {isSunlight && isFocused && <StatusBar barStyle="dark-content" />}
      {children}
    </View>
  );
}
