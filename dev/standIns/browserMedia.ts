import html2canvas from 'html2canvas-pro';

import type {ImageCapture} from 'services/imageCapture';
import type {Photo, PhotoPicker} from 'services/photoPicker';
import type {Sharing} from 'services/sharing';

export function downloadFile(uri: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

/** Resolves with null when the user cancels the browser's file dialog. */
export function chooseFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function drawScaled(
  source: CanvasImageSource,
  width: number,
  height: number,
): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = height;
  canvas.getContext('2d')?.drawImage(source, 0, 0, width, height);
  return canvas;
}

export const browserImageCapture: ImageCapture = {
  async captureView(view, {width, height}) {
    // In react-native-web, a view's ref is its DOM element.
    const element = view as unknown as HTMLElement;
    const canvas = await html2canvas(element, {
      scale: width / element.offsetWidth,
      backgroundColor: null,
      logging: false,
    });
    return drawScaled(canvas, width, height).toDataURL('image/png');
  },
};

/** Everything shared or saved becomes a download. */
export const browserSharing: Sharing = {
  shareText: async text =>
    downloadFile(
      `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`,
      'rallycall.txt',
    ),
  shareImage: async uri => downloadFile(uri, 'rallycall.png'),
  async saveImage(uri) {
    downloadFile(uri, 'rallycall.png');
    return 'saved';
  },
};

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto({maxSize}): Promise<Photo | null> {
    const file = await chooseFile('image/*');
    if (!file) {
      return null;
    }
    const image = await createImageBitmap(file);
    const scale = Math.min(1, maxSize / Math.max(image.width, image.height));
    const width = Math.round(image.width * scale);
    const height = Math.round(image.height * scale);
    const uri = drawScaled(image, width, height).toDataURL('image/jpeg', 0.8);
    return {uri, width, height, base64: uri.split(',')[1]};
  },
};
