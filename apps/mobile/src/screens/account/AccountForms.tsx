import { useChangePasswordForm, useDeleteAccountForm } from '@downstage/client/account';
import { fieldProps } from '@downstage/client/forms';
import { HINTS } from '@downstage/core/wording';
import { Banner, Button, Label } from '../../components/ui';
import { PasswordField } from './PasswordField';

export function ChangePasswordForm({ onDone }: { onDone: () => void }) {
  const form = useChangePasswordForm();
  const submit = async () => (await form.submit()) && onDone();
  return (
    <>
      <Label tone="second">{HINTS.changePassword}</Label>
      <PasswordField label="Current password" {...fieldProps(form, 'currentPassword')} />
      <PasswordField
        isNew
        label="New password"
        onSubmitEditing={submit}
        {...fieldProps(form, 'newPassword')}
      />
      {!!form.failure && <Banner text={form.failure} />}
      <Button kind="solid" label="Save new password" busy={form.busy} onPress={submit} />
    </>
  );
}

export function DeleteAccountForm({ onDone }: { onDone: () => void }) {
  const form = useDeleteAccountForm({ wipe: false });
  const submit = async () => (await form.submit()) && onDone();
  return (
    <>
      <Label tone="second">
        This erases your account and all its songs, setlists and files from the server, for good. The copy on
        this device stays.
      </Label>
      <PasswordField label="Password" {...fieldProps(form, 'password')} />
      {!!form.failure && <Banner text={form.failure} />}
      <Button destructive kind="solid" label="Delete my account" busy={form.busy} onPress={submit} />
    </>
  );
}
