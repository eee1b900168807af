import {useRef, type RefObject} from 'react';
import type {View} from 'react-native';

import {showNotice} from 'data/redux/notice/slice';
import {translate} from 'i18n';
import type {PixelSize} from 'services/imageCapture';

import {useCommand} from './useCommand';
import {useServices} from './useServices';
import {useAppDispatch} from './useStore';

type ImageExport = {
  /** For the view to export, which needs `collapsable={false}` and the aspect ratio of `size`. */
  viewRef: RefObject<View | null>;
  isExporting: boolean;
  shareImage(): Promise<void>;
  saveImage(): Promise<void>;
};

export function useImageExport(size: PixelSize): ImageExport {
  const {imageCapture, sharing} = useServices();
  const dispatch = useAppDispatch();
  const {isRunning, runCommand} = useCommand();
  const viewRef = useRef<View>(null);

  const exportImage = (deliver: (uri: string) => Promise<void>) =>
    runCommand(async () => {
      if (!viewRef.current) {
        throw new Error('viewRef is not attached to a view');
      }
      await deliver(await imageCapture.captureView(viewRef.current, size));
    }, 'common.image.failed');

  return {
    viewRef,
    isExporting: isRunning,
    shareImage: () => exportImage(sharing.shareImage),
    saveImage: () =>
      exportImage(async uri => {
        const result = await sharing.saveImage(uri);
        dispatch(
          showNotice({
            text: translate(`common.image.${result}`),
            tone: result === 'saved' ? 'success' : 'error',
          }),
        );
      }),
  };
}
