import type { AttachedFile } from '@downstage/client/playback';
import { DAMAGED_ADVICE, KIND_LABELS, missingLabel, transferLabel } from '@downstage/core/media';
import type { AttachmentKind } from '@downstage/core/records';
import { CloudOff } from 'lucide-react';
import { Banner, Button, Loading } from '../ui';

/** Why an attachment is not showing yet, or will not. */
export function FileWait({
  kind,
  file,
  isDamaged,
}: {
  kind: AttachmentKind;
  file: AttachedFile;
  isDamaged: boolean;
}) {
  const { name, damaged } = KIND_LABELS[kind];
  if (isDamaged) return <Banner text={`${damaged}. ${DAMAGED_ADVICE}`} />;
  if (file.state === 'downloading') return <Loading label={transferLabel('Downloading', file.progress)} />;
  if (file.state !== 'missing') return <Loading label={`Opening the ${name}`} />;
  return (
    <Banner tone="amber" icon={CloudOff} text={`${missingLabel(kind)}. ${file.reason}`}>
      <Button onClick={file.retry}>Retry</Button>
    </Banner>
  );
}
