import type {Coordinates} from 'features/courts';

export type LocationResult =
  | {status: 'located'; coordinates: Coordinates}
  | {status: 'denied' | 'unavailable'};

export type Location = {
  /** Reads the position once. Without `canPrompt`, a missing permission resolves with `denied`. */
  getCurrentLocation(options: {canPrompt: boolean}): Promise<LocationResult>;
};
