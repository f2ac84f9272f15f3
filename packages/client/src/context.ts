import type { Track } from './network/analytics.ts';
import type { Api } from './network/api.ts';
import type { ServerClock } from './network/server-clock.ts';
import type { Notice } from './notices.ts';
import type { Ports } from './ports.ts';
import type { LocalData } from './stored/local-data.ts';

/** What the parts of one technician's session work with. */
export interface Context {
  ports: Ports;
  clock: ServerClock;
  api: Api;
  local: LocalData;
  track: Track;
  notify: (notice: Notice) => void;
}
