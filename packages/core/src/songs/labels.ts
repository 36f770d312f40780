import type { SongFields } from '../records';
import { formatLength } from '../time';

export const tempoLabel = ({ tempoBpm }: Pick<SongFields, 'tempoBpm'>) =>
  tempoBpm === null ? null : `${tempoBpm} BPM`;

export const durationLabel = ({ durationSec }: Pick<SongFields, 'durationSec'>) =>
  durationSec === null ? null : formatLength(durationSec);
