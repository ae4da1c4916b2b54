import type { FastifyBaseLogger } from 'fastify';

import type { Database } from '../database/tables';
import { type PreparedReply, prepareReply } from '../http/preparedReply';
import { type Versions, readVersions } from './queries';

interface Download {
  name: string;
  version: string;
  toJson: () => Promise<string>;
}

/** Says what to send, given the data's present versions. */
export type ChooseDownload = (versions: Versions) => Download;

/**
 * Keeps each download until its data changes. Every request reads the versions, so an import by
 * another process shows at once.
 */
export function createDownloadCache(db: Database, log: FastifyBaseLogger) {
  const built = new Map<string, { version: string; reply: Promise<PreparedReply | null> }>();

  // One long transaction would hold SQLite's only connection and stall answers. So the pages are
  // read apart, and they are one snapshot if the version is the same afterwards.
  async function build({ name, version, toJson }: Download, choose: ChooseDownload) {
    const json = await toJson();
    if (choose(await readVersions(db)).version !== version) return null;
    log.info({ download: name, version }, 'built a download');
    return prepareReply(version, json);
  }

  return async (choose: ChooseDownload): Promise<PreparedReply> => {
    for (;;) {
      const download = choose(await readVersions(db));
      let entry = built.get(download.name);
      if (entry?.version !== download.version) {
        entry = { version: download.version, reply: build(download, choose) };
        built.set(download.name, entry);
      }
      const reply = await entry.reply.catch((error: unknown) => {
        if (built.get(download.name) === entry) built.delete(download.name);
        throw error;
      });
      if (reply) return reply;
    }
  };
}
