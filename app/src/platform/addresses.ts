export const serverAddress = process.env.EXPO_PUBLIC_API_URL;

/** What stands before a screen's own path in its address. */
export const screenPathPrefix: string | undefined = undefined;
