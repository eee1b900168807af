import {Router} from 'express';

import {CrewError} from 'features/crewProtocol';

import type {Hub} from '../socket/hub';

/** Reads the state of the probed LISTEN connection, so a request costs no query. */
export function createHealthRouter(hub: Hub): Router {
  return Router().get('/health', (_request, response) => {
    if (!hub.isAvailable()) {
      throw new CrewError('unavailable', 'The database is unreachable.');
    }
    response.json({status: 'ok'});
  });
}
