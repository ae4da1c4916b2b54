/** The web build fetches the rest of itself while the student signs in. */
export const LOADING_FAILED =
  'The app could not finish loading. Check your connection, then reload the page.';
