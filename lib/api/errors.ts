import { isAxiosError } from 'axios';
import { attempt } from 'es-toolkit';

import type { ErrorBody } from '@/lib/api/generated';
import { zErrorBody } from '@/lib/api/generated/zod.gen';
import { i18n } from '@/lib/i18n/i18n';

export type ErrorCode = ErrorBody['code'];

export type ApiError = {
  /** Null if there was no response. */
  status: number | null;
  /** Null if the response is not an error body of the API, such as a proxy's error page. */
  code: ErrorCode | null;
  details: ErrorBody['details'];
  /** The request got no response: the device is offline, the server is unreachable, or the request timed out. */
  isNetworkError: boolean;
};

/** A failed download has its JSON error body as bytes. */
function decodeBody(data: unknown): unknown {
  if (!(data instanceof ArrayBuffer)) return data;
  const [, body] = attempt(() => JSON.parse(new TextDecoder().decode(data)));
  return body;
}

export function parseApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  const body = zErrorBody.safeParse(decodeBody(response?.data)).data;
  return {
    status: response?.status ?? null,
    code: body?.code ?? null,
    details: body?.details ?? {},
    isNetworkError: isAxiosError(error) && !response,
  };
}

export function getErrorCodeMessage(code: ErrorCode | null): string {
  return i18n.t(`errors:${code ?? 'unknown'}`);
}

/** Returns a sentence in the user's language for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const { code, isNetworkError } = parseApiError(error);
  return isNetworkError ? i18n.t('errors:network') : getErrorCodeMessage(code);
}
