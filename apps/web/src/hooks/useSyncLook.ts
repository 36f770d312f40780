import { useSyncStatus } from '@downstage/client/sync';
import { CloudAlert, CloudCheck, CloudUpload } from 'lucide-react';

const LOOKS = {
  good: { icon: CloudCheck, colour: 'green' },
  waiting: { icon: CloudUpload, colour: 'amber' },
  bad: { icon: CloudAlert, colour: 'red' },
} as const;

/** The sync status, with the icon and colour that go with it. */
export function useSyncLook() {
  const status = useSyncStatus();
  return { ...status, ...LOOKS[status.tone] };
}
