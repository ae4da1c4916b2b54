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
  loseSignal: (ms: number) => void;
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
export const LONGEST_OUTAGE_MS = 80_000;
const never = () => new Promise<never>(() => undefined);

/** Stands under axios, and carries requests to the server in memory. No socket is opened. */
export function createNetwork(world: World, chance: Chance, notesArrivals: boolean) {
  const links = new Map<string, Link>();
  const network = {
    /** The probability of each kind of mishap for each request. */
    roughness: chance.oneOf([0.01, 0.04, 0.1]),
    /** Whether each answer that reached the server ever did so in time, by its address and body. */
    arrivedInTime: new Map<string, boolean>(),
    lostStarts: 0,
    /** Whether a Start reached the server while its clock was wrong. */
    startedByWrongClock: false,
    /** The address under which this launch calls the server. */
    attach(link: Link) {
      const address = `simulated://launch-${links.size}`;
      links.set(address, link);
      return address;
    },
  };
  const mishap = () => chance.happens(network.roughness);
  const travel = () => sleep(chance.between(1, mishap() ? 12_000 : CALM_LATENCY_MS));

  /** The rule for an answer's time, stated again here so that the verdict does not trust the reply. */
  async function noteArrival(url: string, body: string) {
    const { endsAt, submittedAt } = await world.server.db
      .selectFrom('attempts')
      .select(['endsAt', 'submittedAt'])
      .where('id', '=', url.split('/')[2] ?? '')
      .executeTakeFirstOrThrow();
    const pickedAt = Math.min(Date.parse(JSON.parse(body).savedAt), world.server.clock.now());
    const inTime = pickedAt < (submittedAt ?? endsAt) || (submittedAt ?? endsAt) >= endsAt;
    const key = `${url} ${body}`;
    network.arrivedInTime.set(
      key,
      network.arrivedInTime.get(key) || (inTime && pickedAt <= endsAt)
    );
  }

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
      network.startedByWrongClock ||=
        url.endsWith('/start') && world.server.clock.now() !== Date.now();
      const judged = method === 'put' && (statusCode === 200 || statusCode === 409);
      if (judged && notesArrivals) await noteArrival(url, String(data));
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
    // These two are sent so seldom that the other mishaps would hardly ever meet them.
    const [, rareCall] = /(start|submit)$/.exec(request.url ?? '') ?? [];
    if (rareCall && network.roughness > 0 && chance.happens(rareCall === 'start' ? 0.15 : 0.4)) {
      network.lostStarts += Number(rareCall === 'start');
      link.loseSignal(chance.oneOf([1000, 20_000, LONGEST_OUTAGE_MS]));
    }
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
