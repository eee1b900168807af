import type {WatchLink, WatchStatus} from 'services/watchLink';
import {createFakeWatchLink} from 'test/fakes/fakeWatchLink';

const CHANNEL_NAME = 'rallycall-watch-link';

export const LINK_OPTIONS = [
  'in range',
  'out of range',
  'app not installed',
  'no watch',
  'newer app',
] as const;

type LinkOption = (typeof LINK_OPTIONS)[number];

type ChannelMessage =
  | {type: 'frame'; text: string}
  /** From the phone, which owns the range switch. The watch answers with `present`. */
  | {type: 'range'; isInRange: boolean}
  | {type: 'launched' | 'present'};

const DISCONNECTED_STATUSES: Partial<Record<LinkOption, WatchStatus>> = {
  'out of range': 'unreachable',
  'app not installed': 'notInstalled',
  'no watch': 'unpaired',
};

/** Out of range every frame is lost, which is harsher than a real transport. */
function createLinkEnd(onMessage: (message: ChannelMessage) => void) {
  const channel = new BroadcastChannel(CHANNEL_NAME);
  const link = createFakeWatchLink();
  const postMessage = (message: ChannelMessage): void =>
    channel.postMessage(message);
  channel.onmessage = event => onMessage(event.data);
  link.sentFrames.subscribe(({text}) => {
    if (link.getStatus() === 'reachable') {
      postMessage({type: 'frame', text});
    }
  });
  return {link, postMessage};
}

export function createPhoneLink(): WatchLink & {
  setOption(option: LinkOption): void;
} {
  let option: LinkOption = 'in range';
  const {link, postMessage} = createLinkEnd(message => {
    if (message.type === 'launched') {
      announceRange();
    } else if (DISCONNECTED_STATUSES[option]) {
      return;
    } else if (message.type === 'present') {
      link.setStatus('reachable');
    } else if (message.type === 'frame' && option === 'in range') {
      link.receiveFrame(message.text);
    }
  });

  function announceRange(): void {
    link.setStatus(DISCONNECTED_STATUSES[option] ?? 'unreachable');
    postMessage({type: 'range', isInRange: option === 'in range'});
    if (option === 'newer app') {
      link.receiveFrame(JSON.stringify({version: Number.MAX_SAFE_INTEGER}));
    }
  }

  return {
    ...link,
    setOption(value) {
      option = value;
      announceRange();
    },
    subscribeToStatus(listener) {
      announceRange();
      return link.subscribeToStatus(listener);
    },
  };
}

export function createWatchEndLink(): WatchLink {
  const {link, postMessage} = createLinkEnd(message => {
    if (message.type === 'range') {
      postMessage({type: 'present'});
      link.setStatus(message.isInRange ? 'reachable' : 'unreachable');
    } else if (message.type === 'frame') {
      link.receiveFrame(message.text);
    }
  });
  return {
    ...link,
    subscribeToStatus(listener) {
      postMessage({type: 'launched'});
      return link.subscribeToStatus(listener);
    },
  };
}
