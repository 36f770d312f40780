import { useChangePasswordForm, useDeleteAccountForm } from '@downstage/client/account';
import { fieldProps } from '@downstage/client/forms';
import { HINTS } from '@downstage/core/wording';
import { FormDialog, PasswordField } from '../../components/ui';

export function ChangePasswordDialog({ onClose }: { onClose: () => void }) {
  const form = useChangePasswordForm();
  const submit = async () => (await form.submit()) && onClose();
  return (
    <FormDialog
      title="Change password"
      action="Save new password"
      form={{ ...form, submit, cancel: onClose }}
    >
      <p className="quiet">{HINTS.changePassword}</p>
      <PasswordField label="Current password" {...fieldProps(form, 'currentPassword')} />
      <PasswordField isNew label="New password" {...fieldProps(form, 'newPassword')} />
    </FormDialog>
  );
}

export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const form = useDeleteAccountForm({ wipe: true });
  return (
    <FormDialog
      destructive
      title="Delete account"
      action="Delete my account"
      form={{ ...form, cancel: onClose }}
    >
      <p className="quiet">
        This erases your account and all its songs, setlists and files from the server and from this browser,
        for good. A phone keeps its own copy. Export your songs first if you want them.
      </p>
      <PasswordField label="Password" {...fieldProps(form, 'password')} />
    </FormDialog>
  );
}
