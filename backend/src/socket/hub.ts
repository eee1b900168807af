import {SOCKET_CLOSE_CODES, type CrewEvent} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import type {CrewNotification} from '../repository/types';
import {convertToFeedChange} from '../services/posts';
import {describeReport} from '../services/reports';

export type Recipient = {
  /** `json` is shared between recipients, so a large post is in memory once. */
  sendJson(json: Buffer): void;
  closeSocket(code: number, reason: string): void;
};

export type Hub = {
  /** False while notifications cannot be received. */
  isAvailable(): boolean;
  addRecipient(authorRef: string, recipient: Recipient): void;
  removeRecipient(authorRef: string, recipient: Recipient): void;
};

/** Delivers the notifications of every instance to the sockets of this one. */
export async function startHub({
  repository,
  limits,
  logger,
}: ServerContext): Promise<Hub> {
  const recipientsByAuthor = new Map<string, Set<Recipient>>();
  const deliveryQueuesByCrew = new Map<string, Promise<void>>();
  let isConnected = false;

  function getRecipients(authorRefs: Iterable<string>): Recipient[] {
    return [...authorRefs].flatMap(authorRef => [
      ...(recipientsByAuthor.get(authorRef) ?? []),
    ]);
  }

  /** A client that missed an event catches up when it reconnects. */
  function disconnectAuthors(authorRefs: Iterable<string>): void {
    for (const recipient of getRecipients(authorRefs)) {
      recipient.closeSocket(
        SOCKET_CLOSE_CODES.unavailable,
        'Events were lost.',
      );
    }
  }

  /** Returns null when the post or report was deleted after the notification. */
  async function loadEvent(
    event: CrewNotification['event'],
  ): Promise<CrewEvent | null> {
    const {queries} = repository;
    const {crewId} = event;
    if (event.type === 'post.new') {
      const post = await queries.findPost(crewId, event.postId);
      return post?.ciphertext ? convertToFeedChange(post) : null;
    }
    if (event.type === 'report.new') {
      const record = await queries.findReport(crewId, event.clientId);
      const report = record && (await describeReport(queries, record));
      return report ? {type: 'report.new', crewId, report} : null;
    }
    return event;
  }

  async function deliverNotification(
    notification: CrewNotification,
  ): Promise<void> {
    const event = await loadEvent(notification.event);
    if (!event) {
      return;
    }
    const json = Buffer.from(JSON.stringify(event));
    for (const recipient of getRecipients(notification.recipientRefs)) {
      recipient.sendJson(json);
    }
    if (event.type === 'member.removed' && event.status === 'removed') {
      for (const recipient of getRecipients([event.authorRef])) {
        recipient.closeSocket(
          SOCKET_CLOSE_CODES.memberRemoved,
          'Removed from a crew.',
        );
      }
    }
  }

  /** One queue per crew keeps its events in commit order without delaying other crews. */
  function enqueueNotification(notification: CrewNotification): void {
    const {recipientRefs, event} = notification;
    if (!recipientRefs.some(authorRef => recipientsByAuthor.has(authorRef))) {
      return;
    }
    const queue = (deliveryQueuesByCrew.get(event.crewId) ?? Promise.resolve())
      .then(() => deliverNotification(notification))
      .catch(error => {
        logger.error({err: error}, 'event delivery failed');
        disconnectAuthors(recipientRefs);
      })
      .finally(() => {
        if (deliveryQueuesByCrew.get(event.crewId) === queue) {
          deliveryQueuesByCrew.delete(event.crewId);
        }
      });
    deliveryQueuesByCrew.set(event.crewId, queue);
  }

  await repository.subscribeToNotifications({
    onNotification: enqueueNotification,
    onConnectionChange(newIsConnected) {
      isConnected = newIsConnected;
      if (!isConnected) {
        disconnectAuthors(recipientsByAuthor.keys());
      }
    },
  });

  return {
    isAvailable: () => isConnected,
    addRecipient(authorRef, recipient) {
      const recipients = recipientsByAuthor.get(authorRef) ?? new Set();
      recipientsByAuthor.set(authorRef, recipients.add(recipient));
      // The oldest socket gives way, because it is often a dead one from before a network change.
      if (recipients.size > limits.maxSocketsPerAuthor) {
        const [oldestRecipient] = recipients;
        recipients.delete(oldestRecipient);
        oldestRecipient.closeSocket(
          SOCKET_CLOSE_CODES.rateLimited,
          `maxSocketsPerAuthor is ${limits.maxSocketsPerAuthor}.`,
        );
      }
    },
    removeRecipient(authorRef, recipient) {
      const recipients = recipientsByAuthor.get(authorRef);
      recipients?.delete(recipient);
      if (recipients?.size === 0) {
        recipientsByAuthor.delete(authorRef);
      }
    },
  };
}
