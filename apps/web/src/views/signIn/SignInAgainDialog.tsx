import { useClient } from '@downstage/client';
import { signOutAndClear } from '@downstage/client/account';
import { HINTS } from '@downstage/core/wording';
import { Button, Dialog } from '../../components/ui';
import { SignInForm } from './SignInForm';

/** After the server has ended a sign-in. It opens over the page, so whatever was being typed stays. */
export function SignInAgainDialog() {
  const client = useClient();
  return (
    <Dialog title="Sign in again">
      <p className="quiet">{HINTS.signInAgain}</p>
      <SignInForm mode="signIn" />
      <Button kind="plain" onClick={() => signOutAndClear(client)}>
        Sign out of this browser
      </Button>
    </Dialog>
  );
}
