import {ipKeyGenerator, MemoryStore, type Options} from 'express-rate-limit';
import type {IncomingMessage} from 'node:http';

import {CrewError} from 'features/crewProtocol';

import type {ServerLimits} from './limits';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Counters live in this instance's memory only. Each `count` method rejects with `rate_limited` past its limit. */
export type RateLimits = {
  getAddressKey(request: IncomingMessage): string;
  countRequest(request: IncomingMessage): Promise<void>;
  countCrewCreation(request: IncomingMessage): Promise<void>;
  countSocketRequest(authorRef: string): Promise<void>;
  stopCounters(): void;
};

/** Each trusted proxy appends its peer to X-Forwarded-For. Earlier entries come from the client. */
function getClientAddress(
  request: IncomingMessage,
  trustedProxyCount: number,
): string {
  const addresses = [
    ...(request.headersDistinct['x-forwarded-for'] ?? []).flatMap(header =>
      header.split(','),
    ),
    request.socket.remoteAddress ?? '',
  ];
  const index = Math.max(0, addresses.length - 1 - trustedProxyCount);
  return addresses[index].trim();
}

export function createRateLimits(
  limits: ServerLimits,
  trustedProxyCount: number,
): RateLimits {
  const stores: MemoryStore[] = [];

  function createCounter(
    limitName: keyof ServerLimits,
    windowMs: number,
  ): (key: string) => Promise<void> {
    const store = new MemoryStore();
    store.init({windowMs} as Options);
    stores.push(store);
    return async key => {
      const {totalHits} = await store.increment(key);
      if (totalHits > limits[limitName]) {
        throw new CrewError(
          'rate_limited',
          `${limitName} is ${limits[limitName]}.`,
        );
      }
    };
  }

  const countRequest = createCounter('requestsPerAddressPerMinute', MINUTE_MS);
  const countCreation = createCounter(
    'crewCreationsPerAddressPerHour',
    HOUR_MS,
  );
  const getAddressKey = (request: IncomingMessage): string =>
    ipKeyGenerator(getClientAddress(request, trustedProxyCount));

  return {
    getAddressKey,
    countRequest: request => countRequest(getAddressKey(request)),
    countCrewCreation: request => countCreation(getAddressKey(request)),
    countSocketRequest: createCounter(
      'socketRequestsPerAuthorPerMinute',
      MINUTE_MS,
    ),
    stopCounters: () => stores.forEach(store => store.shutdown()),
  };
}
