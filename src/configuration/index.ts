import {parseServerUrl} from './serverUrl';

/** Babel replaces the variable with its value at build time. */
declare const process: {env: {RALLYCALL_SERVER_URL?: string}};

/** Null when this build has no crew server. A release build accepts only HTTPS. */
export const CREW_SERVER_URL = parseServerUrl(
  process.env.RALLYCALL_SERVER_URL,
  {isHttpAllowed: __DEV__},
);
