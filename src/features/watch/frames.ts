import {z} from 'zod';

import type {PhoneMessage, WatchMessage} from './messages';

const PROTOCOL_VERSION = 1;

/** In characters. Escaped, a chunk stays below 48 KB; the smallest transport limit is about 64 KB. */
const MAX_CHUNK_LENGTH = 20_000;
const MAX_CHUNK_COUNT = 500;
/** Above it, the decoder drops its oldest incomplete message, which the sender repeats. */
const MAX_INCOMPLETE_MESSAGE_COUNT = 16;

/**
 * `immediate` is lost while the other device is unreachable. `queued` waits for
 * it. `latest` also waits, and replaces the previous `latest` frame.
 */
export type Delivery = 'immediate' | 'queued' | 'latest';

/** One transport payload. `key` is the same whenever the same chunk is sent again. */
export type Frame = {key: string; delivery: Delivery; text: string};

type DecodeResult<Message> =
  | {status: 'complete'; message: Message}
  | {status: 'incomplete' | 'invalid' | 'unsupportedVersion'};

const versionSchema = z.object({version: z.number()});

const envelopeSchema = z
  .object({
    messageId: z.string().min(1).max(200),
    chunkIndex: z.number().int().nonnegative(),
    chunkCount: z.number().int().min(1).max(MAX_CHUNK_COUNT),
    chunk: z.string(),
  })
  .refine(({chunkIndex, chunkCount}) => chunkIndex < chunkCount);

/** Equal ids imply equal content for every message that needs more than one chunk. */
function getMessageId(message: PhoneMessage | WatchMessage): string {
  switch (message.type) {
    case 'settings':
    case 'snapshotRequest':
      return message.type;
    case 'handover':
      return `handover-${message.match.id}`;
    case 'receipt':
    case 'discard':
      return `${message.type}-${message.matchId}`;
    case 'snapshot':
    case 'result':
      return `${message.type}-${message.match.id}-${message.revision}`;
  }
}

function getDelivery(message: PhoneMessage | WatchMessage): Delivery {
  switch (message.type) {
    case 'settings':
      return 'latest';
    case 'snapshot':
    case 'snapshotRequest':
      return 'immediate';
    case 'receipt':
      return message.status === 'open' ? 'immediate' : 'queued';
    case 'handover':
    case 'result':
    case 'discard':
      return 'queued';
  }
}

export function encodeMessage(message: PhoneMessage | WatchMessage): Frame[] {
  const json = JSON.stringify(message);
  const messageId = getMessageId(message);
  const chunkCount = Math.ceil(json.length / MAX_CHUNK_LENGTH);
  return Array.from({length: chunkCount}, (_chunk, chunkIndex) => {
    const offset = chunkIndex * MAX_CHUNK_LENGTH;
    return {
      key: `${messageId}-${chunkIndex}`,
      delivery: getDelivery(message),
      text: JSON.stringify({
        version: PROTOCOL_VERSION,
        messageId,
        chunkIndex,
        chunkCount,
        chunk: json.slice(offset, offset + MAX_CHUNK_LENGTH),
      }),
    };
  });
}

/** Returns `undefined` for text that is not JSON, which every schema rejects. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The decoder accepts chunks in any order and any number of times, and keeps them in memory. */
export function createFrameDecoder<Message>(
  messageSchema: z.ZodType<Message>,
): (text: string) => DecodeResult<Message> {
  const chunksByMessage = new Map<string, Map<number, string>>();

  /** Returns the message's JSON once all of its chunks are present. */
  function addChunk(envelope: z.infer<typeof envelopeSchema>): string | null {
    const {messageId, chunkIndex, chunkCount, chunk} = envelope;
    const messageKey = `${messageId}/${chunkCount}`;
    const chunks = chunksByMessage.get(messageKey) ?? new Map<number, string>();
    chunks.set(chunkIndex, chunk);
    chunksByMessage.delete(messageKey);
    if (chunks.size === chunkCount) {
      return Array.from({length: chunkCount}, (_chunk, index) =>
        chunks.get(index),
      ).join('');
    }
    chunksByMessage.set(messageKey, chunks);
    if (chunksByMessage.size > MAX_INCOMPLETE_MESSAGE_COUNT) {
      const [oldestKey] = chunksByMessage.keys();
      chunksByMessage.delete(oldestKey);
    }
    return null;
  }

  return text => {
    const value = parseJson(text);
    const version = versionSchema.safeParse(value).data?.version;
    if (version !== undefined && version !== PROTOCOL_VERSION) {
      return {status: 'unsupportedVersion'};
    }
    const envelope = envelopeSchema.safeParse(value).data;
    if (version === undefined || !envelope) {
      return {status: 'invalid'};
    }
    const json = addChunk(envelope);
    if (json === null) {
      return {status: 'incomplete'};
    }
    const result = messageSchema.safeParse(parseJson(json));
    return result.success
      ? {status: 'complete', message: result.data}
      : {status: 'invalid'};
  };
}
