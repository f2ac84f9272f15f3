import type { Ports } from '../ports.ts';
import type { LocalData } from './local-data.ts';
import type { Snapshot } from './tables.ts';

function pathsInUse({ draft, outbox }: Snapshot): Set<string> {
  const holders = [...draft.values(), ...outbox.values()].filter((holder) => 'photos' in holder);
  return new Set(holders.flatMap(({ photos }) => photos.map(({ path }) => path)));
}

/** A photo's file goes once no draft and no queued settlement names it, and never earlier. */
export function removeUnusedPhotos({ files, reportError }: Ports, local: LocalData): void {
  local.onChange((data, before) => {
    if (data.draft === before.draft && data.outbox === before.outbox) return;
    const kept = pathsInUse(data);
    for (const path of pathsInUse(before)) {
      if (!kept.has(path)) files.remove(path).catch(reportError);
    }
  });
}
