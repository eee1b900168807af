import type {PixelSize} from 'services/imageCapture';

export function createFakeImageCapture() {
  const capturedSizes: PixelSize[] = [];
  return {
    capturedSizes,
    async captureView(_view: unknown, size: PixelSize) {
      capturedSizes.push(size);
      return `file:///capture-${capturedSizes.length}.png`;
    },
  };
}
