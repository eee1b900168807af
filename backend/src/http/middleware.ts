import type {ErrorRequestHandler, RequestHandler} from 'express';

import {CREW_ERRORS, CrewError} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import {convertToCrewError} from '../errors';

/** Logs the route's pattern, never the URL, headers, body or client address. */
export function createRequestLog({logger}: ServerContext): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.once('finish', () =>
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startMs),
        },
        'request',
      ),
    );
    next();
  };
}

/** Limits the request rate, and the open requests whose buffers a slow client can hold. */
export function createRequestLimit({
  rateLimits,
  limits,
}: ServerContext): RequestHandler {
  const openCounts = new Map<string, number>();

  function changeOpenCount(key: string, difference: number): number {
    const openCount = (openCounts.get(key) ?? 0) + difference;
    if (openCount === 0) {
      openCounts.delete(key);
    } else {
      openCounts.set(key, openCount);
    }
    return openCount;
  }

  return async (request, response, next) => {
    const key = rateLimits.getAddressKey(request);
    response.once('close', () => changeOpenCount(key, -1));
    if (changeOpenCount(key, 1) > limits.maxOpenRequestsPerAddress) {
      throw new CrewError(
        'rate_limited',
        `maxOpenRequestsPerAddress is ${limits.maxOpenRequestsPerAddress}.`,
      );
    }
    await rateLimits.countRequest(request);
    next();
  };
}

export function createErrorHandler({
  logger,
  limits,
}: ServerContext): ErrorRequestHandler {
  /** Express and its body parser set `status` on the errors that a client causes. */
  function convertHttpError(error: {status?: number}): CrewError {
    if (error.status === 413) {
      return new CrewError(
        'too_large',
        `maxJsonBodyBytes is ${limits.maxJsonBodyBytes}.`,
      );
    }
    if (error.status === 404) {
      return new CrewError('not_found', 'The requested file does not exist.');
    }
    if (error.status && error.status < 500) {
      return new CrewError(
        'invalid_request',
        'The URL, a header or the JSON body is malformed.',
      );
    }
    return convertToCrewError(error, logger);
  }

  return (error, _request, response, _next) => {
    const {code, message} = convertHttpError(error);
    if (response.headersSent) {
      response.destroy();
    } else {
      response.status(CREW_ERRORS[code].status).json({error: {code, message}});
    }
  };
}
