import {createFrameReader, encodeFrame, type Frame} from 'features/display';
import type {Connection} from 'services/localNetwork';

export const HEARTBEAT_INTERVAL_MS = 2000;
const HEARTBEAT_TIMEOUT_MS = 7000;

export type FrameChannel = {sendFrame(frame: Frame): void; close(): void};

type FrameHandlers = {
  onFrame(frame: Frame): void;
  /** Called once, unless `close` was called: the peer left, fell silent or sent an invalid frame. */
  onLoss(): void;
};

export function openFrameChannel(
  connection: Connection,
  {onFrame, onLoss}: FrameHandlers,
): FrameChannel {
  const readFrames = createFrameReader();
  let isClosed = false;
  let timeout = setTimeout(handleLoss, HEARTBEAT_TIMEOUT_MS);

  function close(): void {
    isClosed = true;
    clearTimeout(timeout);
    connection.close();
  }

  function handleLoss(): void {
    close();
    onLoss();
  }

  function handleData(bytes: Uint8Array): void {
    let frames: Frame[];
    try {
      frames = readFrames(bytes);
    } catch {
      handleLoss();
      return;
    }
    for (const frame of frames) {
      if (!isClosed) {
        clearTimeout(timeout);
        timeout = setTimeout(handleLoss, HEARTBEAT_TIMEOUT_MS);
        onFrame(frame);
      }
    }
  }

  connection.setHandlers({onData: handleData, onClose: handleLoss});
  return {sendFrame: frame => connection.send(encodeFrame(frame)), close};
}
