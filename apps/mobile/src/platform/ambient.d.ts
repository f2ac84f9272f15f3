declare module '*.po' {
  export const messages: import('@lingui/core').Messages;
}

declare module '*.css';

/** Expo writes these into the bundle at build time. */
declare const process: { env: { NODE_ENV: string; EXPO_PUBLIC_SERVER_URL?: string } };
