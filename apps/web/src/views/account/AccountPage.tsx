import { useClient } from '@downstage/client';
import { signOutAndClear } from '@downstage/client/account';
import { useLibrary } from '@downstage/client/library';
import { KeyRound, LogOut, SunMoon, UserRoundX } from 'lucide-react';
import { useState } from 'react';
import { Button, Group, PageHeader, Row, Segmented } from '../../components/ui';
import { useAppearance } from '../../theme/appearance';
import { ChangePasswordDialog, DeleteAccountDialog } from './AccountDialogs';
import { SyncGroup } from './SyncGroup';

const APPEARANCES = { system: 'System', light: 'Light', dark: 'Dark' };

export function AccountPage() {
  const client = useClient();
  const email = useLibrary(({ link }) => link?.user.email);
  const appearance = useAppearance(({ choice }) => choice);
  const [dialog, setDialog] = useState<'password' | 'delete' | null>(null);
  const close = () => setDialog(null);

  return (
    <div className="page form-width">
      <PageHeader kicker="Manage" title="Account" details={`Signed in as ${email}`} />
      <SyncGroup />
      <Group label="This browser">
        <Row icon={SunMoon} title="Appearance" hint="Printouts are always black on white">
          <Segmented
            label="Appearance"
            choices={APPEARANCES}
            value={appearance}
            onChange={(choice) => useAppearance.setState({ choice })}
          />
        </Row>
        <Row icon={LogOut} title="Sign out" hint="Also clears this browser’s copy of your library">
          <Button onClick={() => signOutAndClear(client)}>Sign out</Button>
        </Row>
      </Group>
      <Group label="Security">
        <Row icon={KeyRound} title="Password" hint="Changing it signs out your other devices">
          <Button onClick={() => setDialog('password')}>Change password</Button>
        </Row>
        <Row
          icon={UserRoundX}
          tone="red"
          title="Delete account"
          hint="Erases everything from the server, for good"
        >
          <Button destructive onClick={() => setDialog('delete')}>
            Delete account
          </Button>
        </Row>
      </Group>
      {dialog === 'password' && <ChangePasswordDialog onClose={close} />}
      {dialog === 'delete' && <DeleteAccountDialog onClose={close} />}
    </div>
  );
}
