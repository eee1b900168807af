import type {SyncStore} from 'services/syncStore';

import {formatDay, formatTime} from './format';
import {translate} from './translate';

export function getProviderName(provider: SyncStore['provider']): string {
  return translate(`sync.provider.${provider}`);
}

/** "Today, 18:05" */
export function formatDayAndTime(timestampMs: number): string {
  return `${formatDay(timestampMs)}, ${formatTime(timestampMs)}`;
}
