import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Entitlement } from '@mcg/core';

import { batched } from '../database/batch';
import { Refusal } from '../http/refusal';
import type { Services } from '../http/services';
import { type Caller, findOwners } from './sessions';

/** A list admits an active student who has any one of its entitlements. */
type Access = 'public' | 'signedIn' | readonly Entitlement[];

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

function refusalFor(access: Access, caller: Caller | null) {
  if (access === 'public') return null;
  if (!caller) return new Refusal('unauthenticated');
  const { active, entitlements } = caller.user;
  if (!active) return new Refusal('account_disabled');
  const entitled = access === 'signedIn' || access.some((one) => entitlements.includes(one));
  return entitled ? null : new Refusal('not_entitled');
}

/** Only the "not found" reply and the browser's preflight have no rule. */
const accessOf = (request: FastifyRequest) => request.routeOptions.config.access ?? 'public';

/** Checks every call against its route's `config.access`. A route without one stops start-up. */
export function guardRoutes(app: FastifyInstance, services: Services): void {
  const findOwner = batched((tokens: string[]) => findOwners(services, tokens));

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} does not say who may call it`);
  });
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request) => {
    if (accessOf(request) === 'public') return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const user = token && (await findOwner(token));
    if (user) request.caller = { token, user };
  });
  // The rate limit runs between these two hooks, so refused calls count towards it.
  app.addHook('preParsing', (request, _reply, payload, done) => {
    done(refusalFor(accessOf(request), request.caller), payload);
  });
}

export function callerOf({ caller }: FastifyRequest): Caller {
  if (!caller) throw new Refusal('unauthenticated');
  return caller;
}

export const studentIdOf = (request: FastifyRequest): string => callerOf(request).user.id;
