import type {View} from 'react-native';

export type PixelSize = {width: number; height: number};

export type ImageCapture = {
  /** Renders `view` to a PNG of exactly `size` pixels and resolves with its URI. The view needs `collapsable={false}`. */
  captureView(view: View, size: PixelSize): Promise<string>;
};
