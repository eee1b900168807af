import type {Logger} from 'pino';

import type {ServerLimits} from './limits';
import type {MediaFiles} from './mediaFiles';
import type {RateLimits} from './rateLimits';
import type {CrewRepository} from './repository/types';

export type ServerContext = {
  repository: CrewRepository;
  mediaFiles: MediaFiles;
  limits: ServerLimits;
  rateLimits: RateLimits;
  logger: Logger;
  storage: {
    /** The database's total at the last maintenance run. */
    measuredBytes: number;
    /** What this instance has committed since that measurement began. */
    addedBytes: number;
  };
};
