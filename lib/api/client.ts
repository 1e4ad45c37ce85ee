import axios, { isAxiosError, type AxiosAdapter, type AxiosInstance } from 'axios';
import { getLocales } from 'expo-localization';

import { client } from '@/lib/api/generated/client.gen';
import { i18n } from '@/lib/i18n/i18n';
import { resolveLocale } from '@/lib/i18n/languages';

const REQUEST_TIMEOUT_MS = 15_000;

type ApiClientOptions = {
  /** The server's origin, without `/api`. */
  origin: string;
  getToken: () => string | null;
  /** Called when the server refuses the token that `getToken` currently returns. */
  onUnauthorized: () => void;
  /** Replaces the HTTP transport. */
  adapter?: AxiosAdapter;
};

export function buildAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** A failed sign-in carries no token, and a late response can carry the token of a previous session. */
function isTokenRefused(error: unknown, token: string | null): boolean {
  if (!token || !isAxiosError(error) || error.response?.status !== 401) return false;
  return error.config?.headers.Authorization === buildAuthorizationHeaders(token).Authorization;
}

/** Creates the axios instance and makes the functions in `generated/` send their requests through it. */
export function createApiClient({ origin, getToken, onUnauthorized, adapter }: ApiClientOptions): AxiosInstance {
  const instance = axios.create({ baseURL: origin, timeout: REQUEST_TIMEOUT_MS, adapter });

  instance.interceptors.request.use((request) => {
    const locale = resolveLocale(i18n.language, getLocales());
    request.headers.set({ 'Accept-Language': locale, ...buildAuthorizationHeaders(getToken()) }, false);
    return request;
  });
  instance.interceptors.response.use(undefined, (error: unknown) => {
    if (isTokenRefused(error, getToken())) onUnauthorized();
    throw error;
  });

  // From an object, axios would drop the keys "constructor" and "prototype", which are valid field keys.
  client.setConfig({ axios: instance, baseURL: origin, bodySerializer: (body) => JSON.stringify(body) });
  return instance;
}
