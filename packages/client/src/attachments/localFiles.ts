import { fileProblem, HEAD_BYTES } from '@downstage/core/attachments';
import type { Attachment, AttachmentKind } from '@downstage/core/records';
import { z } from 'zod';
import type { ClientServices, PickedFile } from '../services';
import { readPreference } from '../settings/readPreference';

export const localPathOf = ({ id, kind }: Attachment) => `${id}.${kind}`;

/** Why a file cannot be attached as this kind, or null. */
export const checkFile = async (file: PickedFile, kind: AttachmentKind) =>
  fileProblem(kind, file.sizeBytes, await file.read(HEAD_BYTES));

const STRAYS_KEY = 'strayFiles';
const GRACE_MS = 24 * 60 * 60 * 1000;

/** Removes files that no attachment has needed for a day. Sooner could hit one that another tab is still saving. */
export async function sweepStrayFiles(
  { files, preferences, now }: ClientServices,
  attachments: Attachment[],
  onRemoved: (localPath: string) => void,
) {
  const needed = new Set(attachments.map(localPathOf));
  const firstSeen = (await readPreference(preferences, STRAYS_KEY, z.record(z.string(), z.number()))) ?? {};
  const waiting: Record<string, number> = {};
  for (const path of await files.list()) {
    if (needed.has(path)) continue;
    const since = firstSeen[path] ?? now();
    if (now() - since > GRACE_MS) await files.remove(path).then(() => onRemoved(path));
    else waiting[path] = since;
  }
  await preferences.set(STRAYS_KEY, JSON.stringify(waiting));
}
