import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { delay } from 'es-toolkit';

import type { ErrorBody } from '@/lib/api/generated';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type FakeRequest<Body = unknown> = {
  method: string;
  /** Includes the `/api` prefix. */
  path: string;
  query: Record<string, string>;
  body: Body;
};

/** Returns the JSON body, returns undefined for a 204, or throws a FakeApiError. */
type RouteHandler<Body> = (request: FakeRequest<Body> & { params: Record<string, string> }) => unknown;

export class FakeApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, code: ErrorBody['code'], details: ErrorBody['details'] = {}) {
    super(`status=${status} code=${code}`);
    this.status = status;
    this.body = { code, message: this.message, details };
  }
}

/** Routes axios requests to in-memory handlers. */
export class FakeHttpServer {
  delayMs = 0;
  isOffline = false;
  /** While set, it is the response to every request. */
  forcedError: FakeApiError | null = null;
  /** The requests that reached the server, oldest first. */
  readonly requests: FakeRequest[] = [];
  private readonly routes: { method: HttpMethod; pattern: RegExp; handle: RouteHandler<never> }[] = [];

  /** `pathTemplate` is written as in the OpenAPI file. A later route takes precedence over an earlier one. */
  addRoute<Body>(method: HttpMethod, pathTemplate: string, handle: RouteHandler<Body>): void {
    const pattern = new RegExp(`^${pathTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, pattern, handle });
  }

  findRequests(method: HttpMethod, path: string): FakeRequest[] {
    return this.requests.filter((request) => request.method === method && request.path === path);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (this.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = await this.createResponse(config);
    if (this.delayMs > 0) await delay(this.delayMs);
    if (response.status < 400) return response;
    throw new AxiosError(`status=${response.status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  };

  private async createResponse(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const response = { config, headers: {}, statusText: '' };
    try {
      const body = await this.handleRequest(parseRequest(config));
      if (body === undefined) return { ...response, status: 204, data: '' };
      return { ...response, status: 200, data: JSON.stringify(body) };
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      return { ...response, status: error.status, data: JSON.stringify(error.body) };
    }
  }

  private handleRequest(request: FakeRequest): unknown {
    this.requests.push(request);
    if (this.forcedError) throw this.forcedError;
    for (const { method, pattern, handle } of this.routes) {
      const match = method === request.method ? pattern.exec(request.path) : null;
      if (match) return handle({ ...(request as FakeRequest<never>), params: { ...match.groups } });
    }
    throw new FakeApiError(404, 'not_found');
  }
}

function parseRequest({ method = 'get', url = '', data }: InternalAxiosRequestConfig): FakeRequest {
  const { pathname, searchParams } = new URL(url, 'http://localhost');
  return {
    method: method.toUpperCase(),
    path: pathname,
    query: Object.fromEntries(searchParams),
    body: typeof data === 'string' ? JSON.parse(data) : data,
  };
}
