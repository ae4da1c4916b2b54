import { LOADING_FAILED } from '~/platform/loadingFailed';

let signedIn: typeof import('./SignedIn') | null = null;

/** Sign-in does not wait for the other screens. They come as one file, so all then work offline. */
export async function loadStudentScreens(): Promise<void> {
  signedIn ??= await import('./SignedIn').catch((cause: unknown) => {
    throw new Error(LOADING_FAILED, { cause });
  });
}

export const studentScreens = () => signedIn;
