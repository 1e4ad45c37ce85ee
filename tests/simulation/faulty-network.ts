import axios, { AxiosError, type AxiosAdapter } from 'axios';

import type { Random } from './random';

const FAULTS = ['droppedRequest', 'lostResponse', 'duplicateRequest', 'timeout', 'badGateway'] as const;

export type NetworkFault = (typeof FAULTS)[number];

const sendRequest = axios.getAdapter('http');

/** An HTTP transport that fails at random. */
export class FaultyNetwork {
  isOffline = false;
  faultProbability = 0;
  /** Every request that reached the server, including those whose sender stopped waiting. */
  readonly deliveries: Promise<unknown>[] = [];

  constructor(
    private readonly random: Random,
    private readonly onFault: (fault: NetworkFault) => void,
  ) {}

  readonly adapter: AxiosAdapter = async (config) => {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (this.isOffline) throw networkError;
    if (!this.random.drawBoolean(this.faultProbability)) return this.deliverRequest(config);

    const fault = this.random.drawItem(FAULTS);
    this.onFault(fault);
    switch (fault) {
      case 'droppedRequest':
        throw networkError;
      case 'lostResponse':
        await this.deliverRequest(config);
        throw networkError;
      case 'duplicateRequest':
        void this.deliverRequest(config);
        return this.deliverRequest(config);
      case 'timeout':
        // The server is still working when the device retries.
        void this.deliverRequest(config);
        throw networkError;
      case 'badGateway': {
        const response = { ...(await this.deliverRequest(config)), status: 502, data: 'Bad Gateway' };
        throw new AxiosError('status=502', AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
      }
    }
  };

  private readonly deliverRequest: AxiosAdapter = (config) => {
    const delivery = sendRequest(config);
    this.deliveries.push(Promise.allSettled([delivery]).then(() => undefined));
    return delivery;
  };
}
