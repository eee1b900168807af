import type {Action} from '@reduxjs/toolkit';
import {buffers, eventChannel, type EventChannel} from 'redux-saga';

import {invalidateRecords, type RecordTag} from './recordsApi';

/** Queues the values of a service's subscription. Each is wrapped, because a channel drops `undefined` and `null`. */
export function createSubscriptionChannel<Value>(
  subscribe: (listener: (value: Value) => void) => () => void,
): EventChannel<{value: Value}> {
  return eventChannel(
    emit => subscribe(value => emit({value})),
    buffers.expanding(),
  );
}

/** A `take` pattern for a change to the records behind one of `tags`. */
export function matchRecordChange(
  ...tags: RecordTag[]
): (action: Action) => boolean {
  return action =>
    invalidateRecords.match(action) &&
    tags.some(tag => action.payload.includes(tag));
}
