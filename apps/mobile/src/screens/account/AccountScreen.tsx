import { useClient } from '@downstage/client';
import { askAndSignOut, useStanding, useUser } from '@downstage/client/account';
import { useLibrary } from '@downstage/client/library';
import { HINTS } from '@downstage/core/wording';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { Banner, Group, Label, Page, PageScroll, PushedHeader, Row, Sheet } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { ChangePasswordForm, DeleteAccountForm } from './AccountForms';
import { SignInCard } from './SignInCard';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const client = useClient();
  const user = useUser();
  const expired = useStanding() === 'expired';
  const serverUrl = useLibrary(({ link }) => link?.serverUrl);
  const [sheet, setSheet] = useState<'password' | 'delete' | null>(null);
  const close = () => setSheet(null);

  // Someone who was interrupted returns to what they were doing.
  const leave = () => (expired ? navigation.goBack() : navigation.popTo('Tabs', { screen: 'Library' }));

  return (
    <Page>
      <PushedHeader title="Account" />
      {user ? (
        <PageScroll>
          <Group label="Signed in">
            <Row icon={UserRound} title={user.email} hint={serverUrl} />
            <Row icon={KeyRound} title="Change password" onPress={() => setSheet('password')} />
            <Row icon={LogOut} title="Sign out" onPress={() => askAndSignOut(client)} />
          </Group>
          <Group>
            <Row destructive icon={Trash} title="Delete account" onPress={() => setSheet('delete')} />
          </Group>
        </PageScroll>
      ) : (
        <PageScroll>
          {expired ? (
            <Banner tone="amber" text={HINTS.signInAgain} />
          ) : (
            <Label tone="second">
              A free account backs up your songs, and keeps them the same on the website and your other
              devices.
            </Label>
          )}
          <SignInCard onSignedIn={leave} />
        </PageScroll>
      )}
      <Sheet visible={sheet === 'password'} title="Change password" onClose={close}>
        <ChangePasswordForm onDone={close} />
      </Sheet>
      <Sheet visible={sheet === 'delete'} title="Delete account" onClose={close}>
        <DeleteAccountForm onDone={close} />
      </Sheet>
    </Page>
  );
}
