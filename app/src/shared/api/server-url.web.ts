/** The server that serves the page. Metro serves no API, so in development it can be named. */
export const SERVER_URL = (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin;
