import {useEffect, type ReactElement} from 'react';
import {Image, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Photo} from 'services/photoPicker';

import {clampValue, GRID, MAX_ZOOM} from './geometry';

type StoryPhotoProps = {
  photo: Photo;
  unit: number;
  zoom: number;
  onZoom(zoom: number): void;
};

/** The photo always covers the canvas, however it is moved or zoomed. */
export function StoryPhoto({
  photo,
  unit,
  zoom,
  onZoom,
}: StoryPhotoProps): ReactElement {
  const coverScale = Math.max(
    GRID.width / photo.width,
    GRID.height / photo.height,
  );
  const width = photo.width * coverScale;
  const height = photo.height * coverScale;
  const scale = useSharedValue(zoom);
  const offset = useSharedValue({x: 0, y: 0});
  useEffect(() => scale.set(zoom), [scale, zoom]);

  const clampOffset = (x: number, y: number): {x: number; y: number} => {
    'worklet';
    const maxX = (width * scale.value - GRID.width) / 2;
    const maxY = (height * scale.value - GRID.height) / 2;
    return {x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY)};
  };

  const pan = usePanGesture({
    onUpdate: ({changeX, changeY}) => {
      offset.value = clampOffset(
        offset.value.x + changeX / unit,
        offset.value.y + changeY / unit,
      );
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({scaleChange}) => {
      scale.value = clampValue(scale.value * scaleChange, 1, MAX_ZOOM);
    },
    onDeactivate: () => scheduleOnRN(onZoom, scale.value),
  });

  const photoStyle = useAnimatedStyle(() => {
    const {x, y} = clampOffset(offset.value.x, offset.value.y);
    return {
      transform: [
        {translateX: x * unit},
        {translateY: y * unit},
        {scale: scale.value},
      ],
    };
  });

  return (
    <GestureDetector gesture={useSimultaneousGestures(pan, pinch)}>
      <View
        collapsable={false}
        className="absolute inset-0 items-center justify-center">
        <Animated.View style={[{pointerEvents: 'none'}, photoStyle]}>
          <Image
            source={{uri: photo.uri}}
            style={{width: width * unit, height: height * unit}}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
