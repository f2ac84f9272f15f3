import { createPhone } from '@field-repair/client';
import { defaultServer, onWake } from './host.ts';
import { chance } from './ports/chance.ts';
import { clock } from './ports/clock.ts';
import { files } from './ports/files.ts';
import { http } from './ports/http.ts';
import { location } from './ports/location.ts';
import { secrets } from './ports/secrets.ts';
import { openSocket } from './ports/socket.ts';
import { storage } from './ports/storage.ts';
import { reportError } from './report-error.ts';

/** The one client that the screens and the location task share. */
export const phone = createPhone(
  { clock, chance, http, socket: openSocket, storage, secrets, location, files, reportError },
  { defaultServer },
);

onWake(() => void phone.wake());
