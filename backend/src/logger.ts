import pino, {type DestinationStream, type Logger} from 'pino';

/** Omits an error's other properties, because PostgreSQL puts row values in them. */
function serializeError(error: NodeJS.ErrnoException): object {
  return {code: error.code, stack: error.stack};
}

export function createLogger(destination?: DestinationStream): Logger {
  return pino({base: null, serializers: {err: serializeError}}, destination);
}
