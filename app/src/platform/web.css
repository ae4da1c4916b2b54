/*
 * The navigators hide a covered screen with `display: none`. A list on it then measures every row
 * as empty and loses its place. On a phone a covered screen keeps its layout, and so it does here.
 * Unlike `visibility`, this hides it without restyling all that is on it.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A browser scrolls even a box that hides its overflow, to reach a field in a sheet that is rising. */
[role='dialog'] [style*='overflow: hidden'] {
  overflow: clip !important;
}
