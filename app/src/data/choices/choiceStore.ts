import pLimit from 'p-limit';
import { z } from 'zod';

import {
  type Choice,
  MAX_CHOICE_BATCH,
  NO_CHOICES,
  applyChoiceEdits,
  choiceListSchema,
} from '@mcg/core';

import type { StudentApi } from '~/api/httpApi';
import { createSender } from '~/data/storage/sender';
import type { Snapshots } from '~/data/storage/snapshots';

import type { EditQueue, QueuedEdit } from './editQueue';
import type { Change } from './edits';

const SNAPSHOT = 'choices';
/** The server's list, which has every edit of this phone up to the number `sentUpTo` in it. */
const confirmedSchema = choiceListSchema.extend({ sentUpTo: z.int() });

export interface ChoicesState {
  /** The server's last list, with this phone's unsent edits applied. */
  choices: Choice[];
  /** False until the server has answered once, so an empty list may only look empty. */
  hasServerList: boolean;
  hasUnsent: boolean;
  /** Why the last call to the server failed, if it did. */
  sendFailure: Error | null;
  /** What the student's last edit did, or why it was not made. */
  lastEdit: { undo?: Change['undo']; refusal?: string };
}

interface Sources {
  queue: EditQueue;
  snapshots: Snapshots;
  isSignedIn: () => boolean;
}

/** The first edits, as many as make a request that is small enough for a weak network. */
function nextBatch(queued: QueuedEdit[]): QueuedEdit[] {
  let seats = 0;
  return queued.filter(
    ({ edit }) => (seats += 'seats' in edit ? edit.seats.length : 1) <= MAX_CHOICE_BATCH
  );
}

/** One student's choices on this phone. An edit is written to SQLite, then shown, then sent. */
export async function openChoices(api: StudentApi, { queue, snapshots, isSignedIn }: Sources) {
  const stored = await snapshots.read(SNAPSHOT, confirmedSchema);
  let confirmed = stored ?? { ...NO_CHOICES, sentUpTo: 0 };
  let queued = await queue.readAfter(confirmed.sentUpTo);
  let wantsFetch = false;
  const editsOf = (rows: QueuedEdit[]) => rows.map(({ edit }) => edit);
  const wholeList = () => applyChoiceEdits(confirmed.items, editsOf(queued));

  let state: ChoicesState = {
    choices: wholeList(),
    hasServerList: stored !== null,
    hasUnsent: queued.length > 0,
    sendFailure: null,
    lastEdit: {},
  };
  const listeners = new Set<() => void>();
  function update(change: Partial<ChoicesState>) {
    state = { ...state, ...change, hasUnsent: queued.length > 0 };
    for (const listener of listeners) listener();
  }

  async function send(batch: QueuedEdit[]) {
    const edits = editsOf(batch);
    const { version, items } = await api.editChoices({ version: confirmed.version, edits });
    if (!isSignedIn()) return;
    const next = {
      version,
      items: items ?? applyChoiceEdits(confirmed.items, edits),
      sentUpTo: batch.at(-1)?.number ?? confirmed.sentUpTo,
    };
    if (version !== confirmed.version || !state.hasServerList) {
      await snapshots.write(SNAPSHOT, next);
    }
    confirmed = next;
    queued = queued.slice(batch.length);
    update({ hasServerList: true, sendFailure: null, ...(items && { choices: wholeList() }) });
    if (batch.length > 0) await queue.deleteUpTo(next.sentUpTo);
  }

  const sender = createSender({
    async sendNext() {
      if (queued.length === 0 && !wantsFetch) return false;
      wantsFetch = false;
      await send(nextBatch(queued)).catch((error: unknown) => {
        update({ sendFailure: error as Error });
        throw error;
      });
      return true;
    },
  });

  const inTurn = pLimit(1);
  /** `plan` gets the list as it stands after the edits before it, and may refuse by throwing. */
  const edit = (plan: (choices: Choice[]) => Promise<Change> | Change | undefined) =>
    inTurn(async () => {
      try {
        const change = await plan(state.choices);
        if (!change) return;
        const rows = await queue.append(change.edits).catch((cause: unknown) => {
          throw new Error('That could not be saved. Free some space, then try again.', { cause });
        });
        queued = [...queued, ...rows];
        // While these were written, the server's reply may have changed the list under them.
        const choices = applyChoiceEdits(state.choices, change.edits);
        update({ choices, lastEdit: { undo: change.undo } });
        sender.wake();
      } catch (error) {
        update({ lastEdit: { refusal: (error as Error).message } });
      }
    });

  return {
    read: () => state,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    edit,
    undo: () => edit(() => state.lastEdit.undo && { edits: state.lastEdit.undo.edits }),
    forgetLastEdit: () => update({ lastEdit: {} }),
    /** Sends what is unsent, and takes in the edits of the student's other phones. */
    refresh: () => {
      wantsFetch = true;
      sender.wake();
    },
    /** Sends until the returned function is called. */
    run: () => {
      wantsFetch = true;
      sender.start();
      return () => sender.stop();
    },
  };
}

export type ChoiceStore = Awaited<ReturnType<typeof openChoices>>;
