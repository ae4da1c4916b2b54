/** The server serves the web build itself; only the development bundler lives elsewhere. */
export const serverAddress = __DEV__ ? process.env.EXPO_PUBLIC_API_URL : window.location.origin;

export const screenPathPrefix = 'app';
