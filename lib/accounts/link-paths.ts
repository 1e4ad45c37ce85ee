/** The part before the route in an Expo Go link, a web link and a link with the app's scheme. */
const LINK_PREFIX_PATTERN = /^(exps?:\/\/[^/]*(\/--)?|https?:\/\/[^/]*|bp:)\/*/i;
const SIGNED_OUT_PATH_PATTERN = /^\/(sign-in|create-account|reset-password)?($|[/?#])/;

/** Returns the route that `url` opens after sign-in, or null if it names no screen of a signed-in user. */
export function getDeferredPath(url: string | null): string | null {
  if (!url || !LINK_PREFIX_PATTERN.test(url)) return null;
  const path = url.replace(LINK_PREFIX_PATTERN, '/');
  return SIGNED_OUT_PATH_PATTERN.test(path) ? null : path;
}

/** Excludes an address on another origin, which a crafted link could pass as a route parameter. */
export function isAppPath(value: unknown): value is string {
  return typeof value === 'string' && /^\/[a-z]/.test(value);
}
