const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

/** Limits that only the server knows. `CREW_LIMITS` holds those that the app shares. */
export const DEFAULT_LIMITS = {
  maxCrewStorageBytes: 1024 * MEBIBYTE,
  maxTotalStorageBytes: 20 * 1024 * MEBIBYTE,
  /** Current and former members together. */
  maxMemberRecordsPerCrew: 300,
  maxJsonBodyBytes: 16 * KIBIBYTE,
  maxPageBytes: 256 * KIBIBYTE,
  /** HTTP requests and socket handshakes together. */
  requestsPerAddressPerMinute: 1200,
  maxOpenRequestsPerAddress: 100,
  crewCreationsPerAddressPerHour: 20,
  socketRequestsPerAuthorPerMinute: 300,
  maxSockets: 10_000,
  maxSocketsPerAuthor: 10,
  maxQueuedRequestsPerSocket: 32,
  maxUnsentBytesPerSocket: 512 * KIBIBYTE,
  authenticationTimeoutMs: 10_000,
  heartbeatIntervalMs: 30_000,
  unattachedMediaLifetimeMs: 24 * 60 * 60 * 1000,
  maintenanceIntervalMs: 60_000,
};

export type ServerLimits = typeof DEFAULT_LIMITS;
