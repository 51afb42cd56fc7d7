/** The default suits a simulator on the machine that runs the server. */
export const SERVER_URL: string = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000').replace(/\/$/, '');
