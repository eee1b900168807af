import {Mutex} from 'async-mutex';

import type {
  CrewNotification,
  CrewRepository,
  NotificationSubscriber,
} from '../../backend/src/repository/types';
import {createMemoryQueries, type MemoryTables} from './memoryQueries';

/** A transaction works on a copy of the tables, which replaces them when it commits. */
export function createMemoryRepository(): CrewRepository {
  const mutex = new Mutex();
  const subscribers: NotificationSubscriber[] = [];
  const tables: MemoryTables = {
    authors: [],
    crews: [],
    members: [],
    posts: [],
    media: [],
    reports: [],
  };

  return {
    queries: createMemoryQueries(tables, []),
    runSnapshot: work => work(createMemoryQueries({...tables}, [])),
    runTransaction: work =>
      mutex.runExclusive(async () => {
        const draft = {...tables};
        const notifications: CrewNotification[] = [];
        const result = await work(createMemoryQueries(draft, notifications));
        Object.assign(tables, draft);
        for (const notification of notifications) {
          subscribers.forEach(subscriber =>
            subscriber.onNotification(notification),
          );
        }
        return result;
      }),
    async subscribeToNotifications(subscriber) {
      subscribers.push(subscriber);
      subscriber.onConnectionChange(true);
    },
    closeRepository: () => mutex.waitForUnlock(),
  };
}
