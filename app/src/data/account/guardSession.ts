import type { Session } from '@mcg/core';

import { failedWith } from '~/api/ApiError';
import type { StudentApi } from '~/api/httpApi';

interface SessionEvents {
  onRenewed: (session: Session) => void;
  /** The server will not renew the token. `reason` is fit to show. */
  onEnded: (reason: string) => void;
}

/** Renews the token once for all the calls that it failed, and repeats each of them once. */
export function guardSession(api: StudentApi, { onRenewed, onEnded }: SessionEvents): StudentApi {
  let renewal: Promise<Session> | null = null;
  let renewals = 0;

  function refresh(): Promise<Session> {
    renewal ??= api
      .refresh()
      .then(
        (session) => {
          renewals += 1;
          onRenewed(session);
          return session;
        },
        (error: unknown) => {
          if (failedWith(error, 'unauthenticated', 'account_disabled')) onEnded(error.message);
          throw error;
        }
      )
      .finally(() => (renewal = null));
    return renewal;
  }

  const guard =
    <Args extends unknown[], Reply>(call: (...args: Args) => Promise<Reply>) =>
    async (...args: Args): Promise<Reply> => {
      const renewalsAtStart = renewals;
      try {
        return await call(...args);
      } catch (error) {
        // The account has changed, and a refresh tells the app how.
        if (failedWith(error, 'account_disabled', 'not_entitled')) refresh().catch(() => undefined);
        if (!failedWith(error, 'unauthenticated')) throw error;
        if (renewals === renewalsAtStart) await refresh();
        return call(...args);
      }
    };

  const calls = Object.entries(api) as [string, () => Promise<unknown>][];
  const guarded = Object.fromEntries(calls.map(([name, call]) => [name, guard(call)]));
  return { ...api, ...guarded, refresh, signOut: api.signOut };
}
