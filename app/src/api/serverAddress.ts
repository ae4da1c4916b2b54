import { z } from 'zod';

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** Passwords and answers go to this address, so a release build sends them encrypted or not at all. */
export function checkServerAddress(address: string | undefined, isRelease: boolean): string {
  const url = z.url({ protocol: /^https?$/ }).safeParse(address).data;
  if (url === undefined) {
    throw new Error('This app was built without a valid server address (EXPO_PUBLIC_API_URL).');
  }
  const { protocol, hostname } = new URL(url);
  if (isRelease && protocol !== 'https:' && !LOOPBACK.test(hostname)) {
    throw new Error(`The server address ${url} is not secure. It must begin with https://.`);
  }
  return url;
}
