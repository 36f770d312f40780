import { useClient } from '@downstage/client';
import { useLibrary } from '@downstage/client/library';
import type { Setlist } from '@downstage/core/records';
import { setlistAsText } from '@downstage/core/setlists';
import { Copy, Mail, Share } from 'lucide-react';
import { copyText } from '../../services/copyText';
import { Button, Dialog, LinkButton } from '../ui';

/** In a mailto address a plus is a plus, and lines end as they do in mail. */
const mailAddress = (subject: string, text: string) =>
  `mailto:?${new URLSearchParams({ subject, body: text.replaceAll('\n', '\r\n') })}`.replaceAll('+', '%20');

export function ShareDialog({ setlist, onClose }: { setlist: Setlist; onClose: () => void }) {
  const client = useClient();
  const songs = useLibrary((library) => library.songs);
  const text = setlistAsText(setlist, songs);

  const openShareSheet = () =>
    navigator.share({ title: setlist.name, text }).catch((error: DOMException) => {
      if (error.name !== 'AbortError')
        client.notices.showError('The browser could not share this. Copy the text instead.');
    });

  return (
    <Dialog title="Share" onClose={onClose}>
      <div className="cluster">
        <Button kind="solid" icon={Copy} onClick={() => copyText(client, text, 'Setlist copied as text')}>
          Copy text
        </Button>
        <LinkButton to={mailAddress(setlist.name, text)} icon={Mail}>
          E-mail
        </LinkButton>
        {'share' in navigator && (
          <Button icon={Share} onClick={openShareSheet}>
            Other apps
          </Button>
        )}
      </div>
      <pre tabIndex={0} className="share-text">
        {text}
      </pre>
    </Dialog>
  );
}
