import { screenPathPrefix } from './addresses';

const KEY = 'retiredHistory';

// A browser without the Navigation API cannot name its entries, and so retires none.
const { navigation } = window as Partial<Window>;

function leaveRetiredEntry(): void {
  const id = navigation?.currentEntry?.id;
  if (id && sessionStorage.getItem(KEY)?.includes(id)) {
    history.replaceState(history.state, '', `/${screenPathPrefix}/`);
  }
}

// This check and this listener must run before the navigator reads the address.
leaveRetiredEntry();
window.addEventListener('popstate', leaveRetiredEntry);

/**
 * Addresses hold a student's rank and category, and a page cannot erase its tab's history. So each
 * entry made until now leads to the first screen when Back or Forward comes to it.
 */
export function retireHistory(): void {
  sessionStorage.setItem(KEY, (navigation?.entries() ?? []).map(({ id }) => id).join());
}
