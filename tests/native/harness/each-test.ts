import { fetchFromHere, outside, setGlobals } from './outside.ts';

// jest-expo's fetch has no native side, and resolves with no body.
const { Headers, Response, AbortController, AbortSignal } = outside;
setGlobals({ fetch: fetchFromHere, Headers, Response, AbortController, AbortSignal });

// Expo installs these lazily, from a module registry that the first relaunch throws away.
setGlobals({ URL, URLSearchParams, TextDecoder, structuredClone });
