import { useEffect, useState } from 'react';
import type { CloudEntry, CloudFiles } from '../../device/types';
import { entriesToShow, type Wanted } from './cloudEntries';

/** The folder on screen, with the way in and out. */
export function useCloudFolder(cloudFiles: CloudFiles, kind: Wanted['kind']) {
  const [trail, setTrail] = useState<CloudEntry[]>([]);
  const [answer, setAnswer] = useState<{ trail: CloudEntry[]; entries: CloudEntry[] | 'failed' }>();

  useEffect(() => {
    let isCurrent = true;
    cloudFiles.list(trail.at(-1)?.path ?? '').then(
      (entries) => isCurrent && setAnswer({ trail, entries: entriesToShow(entries, kind) }),
      () => isCurrent && setAnswer({ trail, entries: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [cloudFiles, kind, trail]);

  return {
    trail,
    entries: answer?.trail === trail ? answer.entries : ('loading' as const),
    enter: (folder: CloudEntry) => setTrail([...trail, folder]),
    leave: () => setTrail(trail.slice(0, -1)),
    retry: () => setTrail([...trail]),
  };
}
