import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import { REFUSALS } from '@mcg/core';

import type { Chance } from './chance';
import { type World, sleep } from './world';

interface Reply {
  status: number;
  data: string;
}

/** One launch of the app, as the network sees it. */
interface Link {
  isUp: () => boolean;
  isAlive: () => boolean;
}

const LOGIN_PAGE = '<html>Sign in to the hostel Wi-Fi</html>';
const STRANGERS_REPLIES: Reply[] = [
  ...[200, 400, 404, 409, 502].map((status) => ({ status, data: LOGIN_PAGE })),
  { status: 404, data: '{"message":"no route"}' },
];
const PASSING_REFUSALS: Reply[] = (
  ['unauthenticated', 'not_entitled', 'throttled', 'server_error'] as const
).map((code) => ({
  status: REFUSALS[code].status,
  data: JSON.stringify({ code, message: REFUSALS[code].message }),
}));

export const CALM_LATENCY_MS = 40;
const never = () => new Promise<never>(() => undefined);

/** Stands under axios, and carries requests to the server in memory. No socket is opened. */
export function createNetwork(world: World, chance: Chance) {
  const links = new Map<string, Link>();
  const network = {
    /** The probability of each kind of mishap for each request. */
    roughness: chance.oneOf([0.01, 0.04, 0.1]),
    /** When each answer first reached the server, by its address and body. */
    arrivals: new Map<string, number>(),
    /** The address under which this launch calls the server. */
    attach(link: Link) {
      const address = `simulated://launch-${links.size}`;
      links.set(address, link);
      return address;
    },
  };
  const mishap = () => chance.happens(network.roughness);
  const travel = () => sleep(chance.between(1, mishap() ? 12_000 : CALM_LATENCY_MS));

  function deliver({ method, url = '', headers, data }: InternalAxiosRequestConfig) {
    return world.atOnce(async (): Promise<Reply> => {
      const { statusCode, body } = await world.server.app.inject({
        method: method as 'get',
        url,
        headers: {
          authorization: String(headers.Authorization),
          'content-type': 'application/json',
        },
        payload: data as string | undefined,
      });
      const key = `${url} ${String(data)}`;
      const judged = statusCode === 200 || statusCode === 409;
      if (judged && !network.arrivals.has(key)) network.arrivals.set(key, Date.now());
      return { status: statusCode, data: body };
    });
  }

  async function carry(request: InternalAxiosRequestConfig, link: Link): Promise<Reply> {
    if (!link.isAlive()) return never();
    await travel();
    if (!link.isUp()) throw new Error('There is no signal');
    if (mishap()) return never();
    if (mishap()) return chance.oneOf(chance.happens(0.5) ? STRANGERS_REPLIES : PASSING_REFUSALS);
    if (mishap()) void sleep(chance.between(1, 30_000)).then(() => deliver(request));
    const reply = await deliver(request);
    await travel();
    if (mishap()) return never();
    if (!link.isUp()) throw new Error('The signal dropped');
    return reply;
  }

  const adapter: AxiosAdapter = (config) =>
    new Promise<Reply>((resolve, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new Error('Timed out')));
      carry(config, links.get(config.baseURL ?? '') as Link).then(resolve, reject);
    })
      .finally(() => (links.get(config.baseURL ?? '')?.isAlive() ? undefined : never()))
      .then((reply) => ({ ...reply, statusText: '', headers: {}, config }));

  return Object.assign(network, { adapter });
}

export type Network = ReturnType<typeof createNetwork>;
