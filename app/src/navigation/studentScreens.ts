import * as signedIn from './SignedIn';

/** A phone has the whole app on its disk, so there is nothing to fetch. */
export const loadStudentScreens = (): Promise<void> => Promise.resolve();

export const studentScreens = (): typeof signedIn | null => signedIn;
