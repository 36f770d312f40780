import { useClient } from '@downstage/client';
import { dotted } from '@downstage/core/text';
import { CircleAlert, RefreshCw, Trash } from 'lucide-react';
import { useState } from 'react';
import { Button, Group, LinkButton, Row } from '../../components/ui';
import { useSyncLook } from '../../hooks/useSyncLook';

export function SyncGroup() {
  const { sync } = useClient();
  const { icon, colour, title, detail, lastSync, refused } = useSyncLook();
  // The button answers a press only: the rounds that run every few seconds would make it flicker.
  const [isAsked, setAsked] = useState(false);

  async function syncNow() {
    setAsked(true);
    await sync.syncNow();
    setAsked(false);
  }

  return (
    <Group label="Sync">
      <Row icon={icon} tone={colour} title={title} hint={dotted(detail, lastSync)}>
        <Button icon={RefreshCw} busy={isAsked} onClick={syncNow}>
          Sync now
        </Button>
      </Row>
      {refused.map(({ id, name, message }) => (
        <Row key={id} icon={CircleAlert} tone="red" title={name} hint={message} />
      ))}
      <Row
        icon={Trash}
        title="Recently deleted"
        hint="Bring back a song or setlist that was deleted on any device"
      >
        <LinkButton to="/account/deleted" aria-label="Open Recently deleted">
          Open
        </LinkButton>
      </Row>
    </Group>
  );
}
