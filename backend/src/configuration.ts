import path from 'node:path';
import {z} from 'zod';

import {DEFAULT_LIMITS, type ServerLimits} from './limits';

/** Where the app is published. Each missing value omits its button or app-link file. */
export type AppListing = {
  appStoreUrl?: string;
  playStoreUrl?: string;
  appleTeamId?: string;
  androidCertificateFingerprints?: string[];
};

type Configuration = {
  databaseUrl: string;
  mediaDirectory: string;
  host: string;
  port: number;
  trustedProxyCount: number;
  limits: ServerLimits;
  appListing: AppListing;
};

const createLimitSchema = (defaultValue: number): z.ZodType<number> =>
  z.coerce
    .number('must be a positive integer')
    .int()
    .positive()
    .default(defaultValue);
const storeUrlSchema = z
  .url({protocol: /^https$/, error: 'must be an https:// URL'})
  .optional();

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('must be set to a URL such as postgresql://user@host/rallycall')
    .regex(/^postgres(ql)?:\/\//),
  MEDIA_DIRECTORY: z
    .string('must be set to the absolute path of the directory for uploads')
    .refine(path.isAbsolute, 'must be an absolute path'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(8080),
  TRUSTED_PROXY_COUNT: z.coerce
    .number('must be an integer of 0 or more')
    .int()
    .min(0)
    .default(0),
  MAX_CREW_STORAGE_BYTES: createLimitSchema(DEFAULT_LIMITS.maxCrewStorageBytes),
  MAX_TOTAL_STORAGE_BYTES: createLimitSchema(
    DEFAULT_LIMITS.maxTotalStorageBytes,
  ),
  REQUESTS_PER_ADDRESS_PER_MINUTE: createLimitSchema(
    DEFAULT_LIMITS.requestsPerAddressPerMinute,
  ),
  CREW_CREATIONS_PER_ADDRESS_PER_HOUR: createLimitSchema(
    DEFAULT_LIMITS.crewCreationsPerAddressPerHour,
  ),
  APP_STORE_URL: storeUrlSchema,
  PLAY_STORE_URL: storeUrlSchema,
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 uppercase letters or digits')
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform(list => list.toUpperCase().split(/\s*,\s*/))
    .pipe(
      z
        .string('must be comma-separated SHA-256 fingerprints (AA:BB:...)')
        .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/)
        .array(),
    )
    .optional(),
});

/** A blank variable counts as unset. The error names every invalid variable, and never its value. */
export function readConfiguration(
  environment: Record<string, string | undefined>,
): Configuration {
  const result = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    ),
  );
  if (!result.success) {
    throw new Error(
      result.error.issues
        .map(issue => `${String(issue.path[0])} ${issue.message}`)
        .join('; '),
    );
  }
  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    limits: {
      ...DEFAULT_LIMITS,
      maxCrewStorageBytes: variables.MAX_CREW_STORAGE_BYTES,
      maxTotalStorageBytes: variables.MAX_TOTAL_STORAGE_BYTES,
      requestsPerAddressPerMinute: variables.REQUESTS_PER_ADDRESS_PER_MINUTE,
      crewCreationsPerAddressPerHour:
        variables.CREW_CREATIONS_PER_ADDRESS_PER_HOUR,
    },
    appListing: {
      appStoreUrl: variables.APP_STORE_URL,
      playStoreUrl: variables.PLAY_STORE_URL,
      appleTeamId: variables.APPLE_TEAM_ID,
      androidCertificateFingerprints:
        variables.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
  };
}
