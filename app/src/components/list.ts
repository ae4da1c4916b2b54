/** What every `FlashList` takes. */
export const LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // It would otherwise follow the row in view when a filter changes or a choice moves.
  maintainVisibleContentPosition: { disabled: true },
} as const;
