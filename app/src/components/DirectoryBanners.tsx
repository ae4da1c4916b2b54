import { useDirectory, useDirectorySync } from '~/data/directory/useDirectory';

import { Notice } from './Notice';

/** What a student must know about the cached data before trusting it. Often nothing. */
export function DirectoryBanners() {
  const { data } = useDirectory();
  const { unchecked, refresh } = useDirectorySync();
  if (!data) return null;
  return (
    <>
      {unchecked && data.complete && (
        <Notice tone="caution" text="Data may be out of date" onRetry={refresh} />
      )}
      {data.sample && <Notice tone="caution" text="Sample data: these colleges are invented" />}
    </>
  );
}
