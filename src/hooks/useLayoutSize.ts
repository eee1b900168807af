import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

type LayoutSize = {
  width: number;
  height: number;
  onLayout(event: LayoutChangeEvent): void;
};

/** The size of the view that receives `onLayout`; 0 by 0 until it is measured. */
export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState({width: 0, height: 0});
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    // A hidden tab measures 0; keeping its size avoids a jump when it returns.
    if (width > 0) {
      setSize({width, height});
    }
  }, []);
  return {...size, onLayout};
}
