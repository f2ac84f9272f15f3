import { MINUTE_MS, SECOND_MS } from '@field-repair/core';

/** What one process takes from one caller. The limits of the product itself are in core. */
export const serverLimits = {
  /** Room for a full batch of pings, or a 50-line bill with the longest signature. */
  jsonBytes: 256 * 1024,
  jsonDepth: 32,
  /** A full-size photo arrives in this time at 14 kbit/s. */
  requestMs: 10 * MINUTE_MS,
  silentConnectionMs: 2 * MINUTE_MS,

  /** A day's backlog of 30 jobs with 9 photos each is about 400. */
  technicianRequestsPerMinute: 3000,
  keyRequestsPerMinute: 12_000,
  /** With no good token. 300 phones waking together, each with ten stale requests, make 3,600. */
  addressRequestsPerMinute: 6000,
  /** Lower, since each costs a password hash. */
  addressSignInsPerMinute: 1200,

  /** A phone that changes network leaves sockets behind, so the oldest gives way. */
  technicianSockets: 10,
  keySockets: 100,
  socketSignInMs: 10 * SECOND_MS,
  /** A client sends only its token, and a heartbeat twice a minute. */
  socketMessageBytes: 4096,
  socketMessagesPerMinute: 120,
  socketUnreadBytes: 1024 * 1024,
} as const;
