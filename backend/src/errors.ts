import type {Logger} from 'pino';
import {ZodError} from 'zod';

import {CrewError} from 'features/crewProtocol';

/** Logs an unexpected `error` and reports it as retryable, so that the client keeps its data. */
export function convertToCrewError(error: unknown, logger: Logger): CrewError {
  if (error instanceof CrewError) {
    return error;
  }
  if (error instanceof ZodError) {
    const [issue] = error.issues;
    const isTooLarge =
      issue.code === 'too_big' && issue.path.at(-1) === 'ciphertext';
    return new CrewError(
      isTooLarge ? 'too_large' : 'invalid_request',
      `${issue.path.join('.') || 'request'}: ${issue.message}`,
    );
  }
  logger.error({err: error}, 'request failed');
  return new CrewError('unavailable', 'The request could not be completed.');
}
