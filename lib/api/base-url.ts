import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

type ApiEnvironment = {
  configuredUrl: string | undefined;
  isDevelopment: boolean;
  /** The origin of the page, in a browser. */
  pageOrigin: string | undefined;
  /** The `host:port` from which a phone loaded its development bundle. */
  hostUri: string | undefined;
};

export function resolveApiOrigin({ configuredUrl, isDevelopment, pageOrigin, hostUri }: ApiEnvironment): string {
  const configuredOrigin = configuredUrl?.replace(/\/+$/, '');
  if (isDevelopment) {
    const bundlerHostname = new URL(pageOrigin ?? `http://${hostUri ?? 'localhost'}`).hostname;
    return configuredOrigin || `http://${bundlerHostname}:${DEVELOPMENT_API_PORT}`;
  }
  if (pageOrigin) return pageOrigin;
  if (!configuredOrigin?.startsWith('https://')) {
    throw new Error(`A release build requires an https URL in EXPO_PUBLIC_API_URL, received "${configuredUrl ?? ''}"`);
  }
  return configuredOrigin;
}

/** Returns the server's origin, without `/api`. */
export function getApiOrigin(): string {
  return resolveApiOrigin({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    isDevelopment: __DEV__,
    pageOrigin: Platform.OS === 'web' ? window.location.origin : undefined,
    // A build from `expo run` has no `hostUri`, but Expo points `location` at the bundler during development.
    hostUri: Constants.expoConfig?.hostUri ?? globalThis.location?.host,
  });
}
