import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {useWear} from '../useWear';
import {InputDelay} from './InputDelay';

/** As fractions of the screen. On a round one, the first and last rows can scroll clear of the curve. */
const PADDING_RATIOS = {
  round: {top: 0.1, bottom: 0.13, sides: 0.09},
  square: {top: 0.05, bottom: 0.06, sides: 0.05},
};

export function Page({children}: {children: ReactNode}): ReactElement {
  const {display, screenSize} = useWear();
  const {top, bottom, sides} =
    PADDING_RATIOS[display.isRound ? 'round' : 'square'];
  return (
    <InputDelay>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          {
            paddingTop: top * screenSize,
            paddingBottom: bottom * screenSize,
            paddingHorizontal: sides * screenSize,
          },
        ]}>
        {children}
      </ScrollView>
    </InputDelay>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
});
