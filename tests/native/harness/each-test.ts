import { fetchFromHere, outside, setGlobals } from './outside.ts';

// jest-expo's fetch has no native side, and resolves with no body.
const { Headers, Response, AbortController, AbortSignal } = outside;
setGlobals({ fetch: fetchFromHere, Headers, Response, AbortController, AbortSignal });

// Expo installs these lazily, from a module registry that the first relaunch throws away.
setGlobals({ URL, URLSearchParams, TextDecoder, structuredClone });

// React takes a stack trace for each element that it makes, and jest asks for 100 frames of each.
Error.stackTraceLimit = 10;
