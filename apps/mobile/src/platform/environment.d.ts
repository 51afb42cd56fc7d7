/** Metro replaces these with their values when it bundles. */
declare const process: { env: { EXPO_PUBLIC_API_URL?: string } };
