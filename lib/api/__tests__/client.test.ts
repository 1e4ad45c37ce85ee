import { FakeApiError, FakeHttpServer } from '@/dev/fake-api/fake-http-server';
import { createApiClient } from '@/lib/api/client';
import { getErrorMessage, parseApiError } from '@/lib/api/errors';
import { checkHealth, saveForm } from '@/lib/api/generated';

function createTestClient(token: string | null) {
  const server = new FakeHttpServer();
  server.addRoute('GET', '/api/health', () => undefined);
  const options = { getToken: jest.fn(() => token), onUnauthorized: jest.fn() };
  createApiClient({ origin: 'https://formlane.example.com', adapter: server.adapter, ...options });
  return { server, ...options };
}

const catchRequestError = () => checkHealth().catch((error: unknown) => error);

it('a request has the origin, the token, the locale and a timeout of 15 seconds', async () => {
  createTestClient('token');

  const { config } = await checkHealth();

  expect(config).toMatchObject({
    url: 'https://formlane.example.com/api/health',
    timeout: 15_000,
    headers: { Authorization: 'Bearer token', 'Accept-Language': 'en-GB' },
  });
});

it.each(['constructor', 'prototype'])('a request body retains the field key %s', async (key) => {
  const { server } = createTestClient('token');
  const body = { baseVersion: 0, fields: [], hiddenRoleIdsByFieldKey: { [key]: ['role'] } };

  await saveForm({ path: { processId: 'process' }, body, throwOnError: false });

  expect(JSON.stringify(server.requests[0]?.body)).toBe(JSON.stringify(body));
});

it('a 401 for the current token is reported', async () => {
  const { server, onUnauthorized } = createTestClient('token');
  server.forcedError = new FakeApiError(401, 'unauthorized');

  await catchRequestError();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('a 401 for the token of a previous session is not reported', async () => {
  const { server, getToken, onUnauthorized } = createTestClient('token');
  server.forcedError = new FakeApiError(401, 'unauthorized');
  getToken.mockReturnValueOnce('previous-token');

  await catchRequestError();

  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('a refused sign-in is not reported', async () => {
  const { server, onUnauthorized } = createTestClient(null);
  server.forcedError = new FakeApiError(401, 'invalid_credentials');

  await catchRequestError();

  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('a network error is not reported', async () => {
  const { server, onUnauthorized } = createTestClient('token');
  server.isOffline = true;

  await catchRequestError();

  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('parseApiError returns the status, code and details of an error response', async () => {
  createTestClient('token').server.forcedError = new FakeApiError(409, 'version_conflict', { version: 2 });

  expect(parseApiError(await catchRequestError())).toEqual({
    status: 409,
    code: 'version_conflict',
    details: { version: 2 },
    isNetworkError: false,
  });
});

it('getErrorMessage does not show the message of an unexpected error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe('Something went wrong. Please try again.');
});
