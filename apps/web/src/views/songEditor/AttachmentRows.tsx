import { useAttachmentSlot, type AttachmentDraft } from '@downstage/client/playback';
import { ATTACHMENT_KINDS } from '@downstage/core/attachments';
import { KIND_LABELS } from '@downstage/core/media';
import type { AttachmentKind } from '@downstage/core/records';
import { Trash } from 'lucide-react';
import { FILE_ICONS } from '../../components/media/fileIcons';
import { Banner, Button, IconButton, Row } from '../../components/ui';
import { useFileDrop } from '../../hooks/useFileDrop';
import { chooseFiles } from '../../services/pickedFiles';

function AttachmentRow({ kind, draft }: { kind: AttachmentKind; draft: AttachmentDraft }) {
  const { title, hint, hasFile, refusal, retry, take, remove } = useAttachmentSlot(kind, draft);
  const dropTarget = useFileDrop(([file]) => file && take(file));
  const { name } = KIND_LABELS[kind];
  const verb = hasFile ? 'Replace' : 'Choose';

  async function choose() {
    const [file] = await chooseFiles({ kind, multiple: false });
    if (file) await take(file);
  }

  return (
    <div className="attachment" {...dropTarget}>
      <Row icon={FILE_ICONS[kind]} tone={hasFile ? 'green' : undefined} title={title} hint={hint}>
        {retry && (
          <Button kind="plain" onClick={() => retry()}>
            Retry
          </Button>
        )}
        <Button aria-label={`${verb} ${name}`} onClick={choose}>
          {verb}
        </Button>
        {hasFile && <IconButton icon={Trash} label={`Remove ${name}`} onClick={remove} />}
      </Row>
      <Banner text={refusal} />
    </div>
  );
}

export function AttachmentRows(draft: AttachmentDraft) {
  return (
    <div className="field">
      <h2>Attachments</h2>
      <div className="card">
        {ATTACHMENT_KINDS.map((kind) => (
          <AttachmentRow key={kind} kind={kind} draft={draft} />
        ))}
      </div>
    </div>
  );
}
