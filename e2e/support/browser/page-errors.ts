import type { BrowserContext } from '@playwright/test';

import { BASE_URL } from '../environment';

/** Chromium logs every failed request. Tests cause those on purpose: offline, refused, or cut by a navigation. */
const NETWORK_FAILURE_PATTERN = /^Failed to load resource|^WebSocket connection to|^WebSocket is already in CLOSING/;

function isExternalUrl(url: string): boolean {
  const { protocol, host } = new URL(url);
  return /^(http|ws)s?:$/.test(protocol) && host !== new URL(BASE_URL).host;
}

/** Appends each uncaught exception, console error and request to another origin in `context` to `errors`. */
export function collectPageErrors(context: BrowserContext, errors: string[]) {
  const checkUrl = (url: string) => {
    if (isExternalUrl(url)) errors.push(`Request to another origin: ${url}`);
  };
  context.on('request', (request) => checkUrl(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkUrl(socket.url())));
  context.on('weberror', (webError) => errors.push(`Uncaught exception: ${webError.error().stack}`));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_FAILURE_PATTERN.test(message.text())) {
      errors.push(`Console error: ${message.text()}`);
    }
  });
}
