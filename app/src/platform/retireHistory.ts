/** A phone keeps no history but the navigator's own, which goes at sign-out. */
export const retireHistory = (): void => undefined;
