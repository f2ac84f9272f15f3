import { watch } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { folderPhotoStore } from './folder.ts';

it('never puts an unfinished file in a bill’s folder, which no sweep clears', async () => {
  const root = await mkdtemp(join(tmpdir(), 'field-repair-'));
  onTestFinished(() => rm(root, { recursive: true }));
  const photos = folderPhotoStore(root);
  await photos.put('settlements/a/1.jpg', Buffer.from('one'));
  const seen = new Set();
  const watcher = watch(join(root, 'settlements/a'), (_, name) => seen.add(name));
  onTestFinished(() => watcher.close());

  await photos.copy('settlements/a/1.jpg', 'settlements/a/2.jpg');
  await vi.waitFor(() => expect(seen).toContain('2.jpg'));
  expect([...seen]).toEqual(['2.jpg']);
  expect(await photos.get('settlements/a/2.jpg')).toEqual(Buffer.from('one'));
});
