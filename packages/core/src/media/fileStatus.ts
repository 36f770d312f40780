import { transferLabel } from './labels';

/** Where an attachment's bytes are. */
export interface Whereabouts {
  onDevice: boolean;
  uploadState: 'pending' | 'uploading' | 'done' | 'failed';
  /** From 0 to 1 while the file goes up or comes down. */
  progress: number | null;
  /** Why its last transfer failed. */
  problem: string | null;
}

export function whereaboutsLabel(
  { onDevice, uploadState, progress, problem }: Whereabouts,
  signedIn: boolean,
) {
  if (!signedIn) return onDevice ? 'On this device' : 'Sign in to download it';
  if (progress !== null) return transferLabel(onDevice ? 'Uploading' : 'Downloading', progress);
  if (problem) return `${onDevice ? 'Upload' : 'Download'} failed. ${problem}`;
  if (uploadState === 'done') return onDevice ? 'Backed up' : 'Backed up, not downloaded yet';
  return onDevice ? 'Waiting to upload' : 'Waiting for the device that added it';
}
