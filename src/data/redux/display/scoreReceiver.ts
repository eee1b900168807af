import {
  DISPLAY_PROTOCOL_VERSION,
  type DisplayScore,
  type Frame,
  type RefusalReason,
} from 'features/display';
import type {Connection} from 'services/localNetwork';

import {
  HEARTBEAT_INTERVAL_MS,
  openFrameChannel,
  type FrameChannel,
} from './frameChannel';

const MAX_CONNECTION_COUNT = 8;

export type ReceiverEvent =
  | {type: 'score'; score: DisplayScore | null}
  | {type: 'disconnect'};

type ScoreReceiver = {
  acceptConnection(connection: Connection): void;
  stopReceiver(): void;
};

function findRefusalReason(
  hello: Extract<Frame, {type: 'hello'}>,
  token: string,
): RefusalReason | null {
  if (hello.token !== token) {
    return 'token';
  }
  return hello.version === DISPLAY_PROTOCOL_VERSION ? null : 'version';
}

/** The display's end of the link. It follows the phone that last presented `token`. */
export function startScoreReceiver(
  token: string,
  onEvent: (event: ReceiverEvent) => void,
): ScoreReceiver {
  const channels = new Set<FrameChannel>();
  let pairedChannel: FrameChannel | null = null;
  const heartbeat = setInterval(
    () => pairedChannel?.sendFrame({type: 'ready'}),
    HEARTBEAT_INTERVAL_MS,
  );

  function dropChannel(channel: FrameChannel): void {
    channel.close();
    channels.delete(channel);
    if (channel === pairedChannel) {
      pairedChannel = null;
      onEvent({type: 'disconnect'});
    }
  }

  function acceptConnection(connection: Connection): void {
    if (channels.size >= MAX_CONNECTION_COUNT) {
      connection.close();
      return;
    }
    let isFirstFrame = true;
    const channel = openFrameChannel(connection, {
      onFrame(frame) {
        if (isFirstFrame && frame.type === 'hello') {
          answerHello(channel, findRefusalReason(frame, token));
        } else if (channel === pairedChannel && frame.type === 'score') {
          onEvent({type: 'score', score: frame.score});
        } else {
          dropChannel(channel);
        }
        isFirstFrame = false;
      },
      onLoss: () => dropChannel(channel),
    });
    channels.add(channel);
  }

  // A refused phone closes its connection; closing it here could discard the refusal.
  function answerHello(
    channel: FrameChannel,
    reason: RefusalReason | null,
  ): void {
    if (reason) {
      channel.sendFrame({type: 'refusal', reason});
      return;
    }
    pairedChannel?.sendFrame({type: 'refusal', reason: 'replaced'});
    pairedChannel = channel;
    channel.sendFrame({type: 'ready'});
  }

  return {
    acceptConnection,
    stopReceiver() {
      clearInterval(heartbeat);
      channels.forEach(channel => channel.close());
    },
  };
}
