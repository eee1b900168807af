import {z} from 'zod';

import {
  requestIdSchema,
  socketRequestSchema,
  type ServerMessage,
  type SocketRequest,
} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import {convertToCrewError} from '../errors';
import {createPost, deletePost} from '../services/posts';
import {createReport} from '../services/reports';

const identifiedMessageSchema = z.object({requestId: requestIdSchema});

async function runRequest(
  context: ServerContext,
  authorRef: string,
  request: SocketRequest,
): Promise<ServerMessage> {
  const ack = {type: 'ack', requestId: request.requestId} as const;
  if (request.type === 'ping') {
    return ack;
  }
  const caller = {authorRef, crewId: request.crewId};
  switch (request.type) {
    case 'post.new':
      return {...ack, post: await createPost(context, caller, request)};
    case 'post.hide':
      await deletePost(context, caller, request.postId);
      return ack;
    case 'report.new':
      await createReport(context, caller, request);
      return ack;
  }
}

/** Resolves with an `ack` or an `error`, and never rejects. */
export async function answerRequest(
  context: ServerContext,
  authorRef: string,
  message: unknown,
): Promise<ServerMessage> {
  try {
    await context.rateLimits.countSocketRequest(authorRef);
    return await runRequest(
      context,
      authorRef,
      socketRequestSchema.parse(message),
    );
  } catch (cause) {
    const error = convertToCrewError(cause, context.logger);
    return {
      type: 'error',
      requestId:
        identifiedMessageSchema.safeParse(message).data?.requestId ?? null,
      error: {code: error.code, message: error.message},
    };
  }
}
