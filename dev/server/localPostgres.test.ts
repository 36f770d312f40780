import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createScratchSpace } from './localPostgres';

test('without a PostgreSQL server, one sentence names the setting', async () => {
  const folderWithoutSocket = await mkdtemp(join(tmpdir(), 'downstage-'));
  onTestFinished(() => rm(folderWithoutSocket, { recursive: true }));
  vi.stubEnv('DATABASE_URL', `postgresql:///postgres?host=${folderWithoutSocket}`);

  await expect(createScratchSpace()).rejects.toThrow(
    /^Cannot reach PostgreSQL: start it, or set DATABASE_URL .*\.$/,
  );
});
