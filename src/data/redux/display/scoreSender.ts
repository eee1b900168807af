import {
  DISPLAY_PROTOCOL_VERSION,
  type DisplayAddress,
  type DisplayScore,
  type Frame,
  type RefusalReason,
} from 'features/display';
import type {LocalNetwork} from 'services/localNetwork';

import {openFrameChannel, type FrameChannel} from './frameChannel';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 5000;
/** The first attempt can fail behind iOS's local network prompt, so one failure is not reported. */
const UNREPORTED_FAILURE_COUNT = 1;
/** Ten minutes or more of attempts. */
const MAX_FAILURE_COUNT = 120;

/** `unreachable` keeps trying; `expired` and the refusals are final. */
export type SenderStatus =
  | 'connecting'
  | 'connected'
  | 'unreachable'
  | 'expired'
  | RefusalReason;

type ScoreSender = {
  sendScore(score: DisplayScore | null): void;
  stopSender(): void;
};

/** The phone's end of the link. Every frame holds the whole score, so a reconnection needs no catch-up. */
export function startScoreSender(
  network: Pick<LocalNetwork, 'connect'>,
  {host, port, token}: DisplayAddress,
  onStatus: (status: SenderStatus) => void,
): ScoreSender {
  let score: DisplayScore | null = null;
  let isAccepted = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let channel: FrameChannel;

  function handleFrame(frame: Frame): void {
    if (frame.type === 'refusal') {
      isAccepted = false;
      channel.close();
      onStatus(frame.reason);
    } else if (frame.type === 'ready') {
      channel.sendFrame({type: 'score', score});
      if (!isAccepted) {
        isAccepted = true;
        failureCount = 0;
        onStatus('connected');
      }
    }
  }

  function handleLoss(): void {
    isAccepted = false;
    failureCount += 1;
    if (failureCount >= MAX_FAILURE_COUNT) {
      onStatus('expired');
      return;
    }
    retryTimer = setTimeout(
      openChannel,
      Math.min(
        MAX_RETRY_DELAY_MS,
        FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
      ),
    );
    onStatus(
      failureCount > UNREPORTED_FAILURE_COUNT ? 'unreachable' : 'connecting',
    );
  }

  function openChannel(): void {
    channel = openFrameChannel(network.connect(host, port), {
      onFrame: handleFrame,
      onLoss: handleLoss,
    });
    channel.sendFrame({
      type: 'hello',
      version: DISPLAY_PROTOCOL_VERSION,
      token,
    });
  }

  openChannel();
  return {
    sendScore(nextScore) {
      score = nextScore;
      if (isAccepted) {
        channel.sendFrame({type: 'score', score});
      }
    },
    stopSender() {
      clearTimeout(retryTimer);
      channel.close();
    },
  };
}
