const SERVER_URL_PATTERN = /^((https?):\/\/[^\s/?#@]+)\/*$/;

/** Returns the origin in `text`, or null when `text` is absent, has a path or uses a refused scheme. */
export function parseServerUrl(
  text: string | undefined,
  {isHttpAllowed}: {isHttpAllowed: boolean},
): string | null {
  const [, origin, scheme] =
    SERVER_URL_PATTERN.exec(text?.trim().toLowerCase() ?? '') ?? [];
  return origin && (scheme === 'https' || isHttpAllowed) ? origin : null;
}
