import {utf8} from '@scure/base';
import {z} from 'zod';

import {displayScoreSchema} from './displayScore';

export const DISPLAY_PROTOCOL_VERSION = 1;

const MAX_FRAME_BYTE_COUNT = 8192;
const NEWLINE_BYTE = 0x0a;

const frameSchema = z.discriminatedUnion('type', [
  /** The phone's first frame. */
  z.object({type: z.literal('hello'), version: z.number(), token: z.string()}),
  /** The display accepts the phone, and repeats the frame as its heartbeat. */
  z.object({type: z.literal('ready')}),
  /** The phone's answer to each `ready`, also sent on each change. Null while no match is on. */
  z.object({type: z.literal('score'), score: displayScoreSchema.nullable()}),
  /** The phone must stop reconnecting. */
  z.object({
    type: z.literal('refusal'),
    reason: z.enum(['token', 'version', 'replaced']),
  }),
]);

export type Frame = z.infer<typeof frameSchema>;
export type RefusalReason = Extract<Frame, {type: 'refusal'}>['reason'];

/** One line of JSON in UTF-8. */
export function encodeFrame(frame: Frame): Uint8Array {
  return utf8.decode(`${JSON.stringify(frame)}\n`);
}

/**
 * Returns a function that takes the next bytes of a stream and returns the
 * frames that they complete. It throws on an oversized or invalid frame.
 */
export function createFrameReader(): (bytes: Uint8Array) => Frame[] {
  let line: number[] = [];
  return bytes => {
    const frames: Frame[] = [];
    for (const byte of bytes) {
      if (byte === NEWLINE_BYTE) {
        const text = utf8.encode(Uint8Array.from(line));
        frames.push(frameSchema.parse(JSON.parse(text)));
        line = [];
      } else if (line.length < MAX_FRAME_BYTE_COUNT) {
        line.push(byte);
      } else {
        throw new Error(`A frame exceeds ${MAX_FRAME_BYTE_COUNT} bytes`);
      }
    }
    return frames;
  };
}
