import { outside, setGlobals } from './outside.ts';

// jest-expo's fetch has no native side, and resolves with no body.
const { fetch, Headers, Response, AbortController, AbortSignal } = outside;
setGlobals({ fetch, Headers, Response, AbortController, AbortSignal });

// Expo installs these lazily, from a module registry that the first relaunch throws away.
setGlobals({ URL, URLSearchParams, TextDecoder, structuredClone });

// The app runs freely against a real server, so updates come outside any act().
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
