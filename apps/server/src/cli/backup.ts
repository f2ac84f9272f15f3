import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { SECOND_MS } from '@field-repair/core';
import type { Command } from 'commander';
import { listCompanies } from '../company/company.ts';
import { SQLITE_FILE } from '../db/open.ts';
import { systemClock } from '../system.ts';
import {
  S3_SETTINGS,
  settingsOf,
  STORE_SETTINGS,
  withSettingFlags,
  withStore,
} from './setting-flags.ts';

const NO_DATA = 'There is no company here. Use the DATA_DIR or DATABASE_URL that `serve` uses.';

const count = (number: number, noun: string): string =>
  `${number.toLocaleString('en')} ${noun}${number === 1 ? '' : 's'}`;
const amounts = ({ rows, photos }: { rows: number; photos: number }): string =>
  `${count(rows, 'row')} and ${count(photos, 'photo')}`;

/** On standard error: the first line, and then one now and again. */
function progress(): (line: string) => void {
  const everyMs = (process.stderr.isTTY ? 1 : 10) * SECOND_MS;
  let shownAt = -Infinity;
  return (line) => {
    if (systemClock.now() - shownAt < everyMs) return;
    shownAt = systemClock.now();
    console.error(line);
  };
}

function percent(doing: string): (share: number) => void {
  const show = progress();
  return (share) => show(`${doing}: ${Math.floor(share * 100)}%`);
}

export function addBackupCommands(program: Command): void {
  const flags = [...STORE_SETTINGS, ...S3_SETTINGS];
  const backup = program
    .command('backup <file>')
    .description('write the database and the photos to one file, also while serving');
  withSettingFlags(backup, flags).action(async (file: string) => {
    const { DATABASE_URL, DATA_DIR } = settingsOf(backup);
    if (!DATABASE_URL && !existsSync(join(DATA_DIR, SQLITE_FILE))) throw new Error(NO_DATA);
    if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
    const { backUp } = await import('../backup/back-up.ts');
    await withStore(backup, async (context) => {
      if ((await listCompanies(context.database.db)).length === 0) throw new Error(NO_DATA);
      const show = progress();
      // Ending by an error, and not by the signal, removes the half-written file.
      let isStopped = false;
      for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => (isStopped = true));
      const tally = await backUp(context, file, (soFar) => {
        if (isStopped) throw new Error('Stopped. No backup was written.');
        show(`Backing up: ${amounts(soFar)}`);
      });
      console.log(`Backed up ${amounts(tally)} to ${file}.`);
      if (tally.missingPhotos === 0) return;
      throw new Error(
        `The backup lacks ${count(tally.missingPhotos, 'photo')}, missing from the photo store. ` +
          'Use the DATA_DIR or S3 settings that `serve` uses.',
      );
    });
  });

  const restoring = program
    .command('restore <file>')
    .description('fill an empty store, of either kind, from a backup')
    .option('--check', 'only check that the file is whole');
  withSettingFlags(restoring, flags).action(async (file: string, { check }: { check?: true }) => {
    if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
    const { checkBackup, restore } = await import('../backup/restore.ts');
    const { created_at } = await checkBackup(file, percent('Checking'));
    if (check) return console.log(`${file} is whole, and was made at ${created_at}.`);
    await withStore(restoring, async (context) => {
      const tally = await restore(context, file, percent('Restoring'));
      console.log(`Restored ${amounts(tally)}, as they were at ${created_at}.`);
    });
  });
}
