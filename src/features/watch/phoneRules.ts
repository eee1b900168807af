import type {Match} from 'features/matches';

import {getMessageMatchId, type Receipt, type WatchMessage} from './messages';

/** What the phone has stored about the match that a message names. */
export type PhoneRecord = {
  match: Match | null;
  /** The newest stored revision; 0 for none. */
  revision: number;
  /** True once the result is stored, or the match is discarded or deleted. */
  isClosed: boolean;
  isOtherMatchLive: boolean;
};

export type PhoneDecision = {
  change: {type: 'save'; match: Match} | {type: 'delete'} | {type: 'none'};
  /** True when the message's measurements must be stored before `receipt` is sent. */
  shouldSaveMeasurements: boolean;
  receipt: Receipt;
};

/** The players and the court can be edited on the phone while the watch writes the log. */
function mergeWatchMatch(stored: Match | null, received: Match): Match {
  const {actions, status, endedAt} = received;
  return stored
    ? {...stored, actions, status, endedAt}
    : {...received, source: 'watch', writer: 'watch'};
}

export function decideWatchMessage(
  record: PhoneRecord,
  message: WatchMessage,
): PhoneDecision {
  const createDecision = (
    status: Receipt['status'],
    change: PhoneDecision['change'] = {type: 'none'},
  ): PhoneDecision => ({
    change,
    shouldSaveMeasurements:
      message.type === 'result' && status === 'closed' && !record.isClosed,
    receipt: {
      type: 'receipt',
      matchId: getMessageMatchId(message),
      revision:
        change.type === 'save' && message.type !== 'discard'
          ? message.revision
          : record.revision,
      status,
    },
  });

  if (record.isClosed) {
    return createDecision('closed');
  }
  if (record.match?.writer === 'phone') {
    return createDecision(message.type === 'snapshot' ? 'takenOver' : 'closed');
  }
  if (message.type === 'discard') {
    return createDecision('closed', {type: 'delete'});
  }
  const match = mergeWatchMatch(record.match, message.match);
  // The phone has one live match. The watch repeats this one until it is confirmed.
  if (match.status === 'live' && record.isOtherMatchLive) {
    return createDecision('open');
  }
  const status = message.type === 'result' ? 'closed' : 'open';
  return message.revision > record.revision
    ? createDecision(status, {type: 'save', match})
    : createDecision(status);
}
