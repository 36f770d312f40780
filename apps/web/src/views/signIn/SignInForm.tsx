import { useSignInForm, type SignInMode } from '@downstage/client/account';
import { fieldProps } from '@downstage/client/forms';
import { Banner, Button, Field, Form, PasswordField } from '../../components/ui';

export function SignInForm({ mode }: { mode: SignInMode }) {
  const form = useSignInForm(mode);
  const isNew = mode === 'signUp';
  return (
    <Form onSubmit={form.submit}>
      <Field label="E-mail" type="email" autoComplete="username" autoFocus {...fieldProps(form, 'email')} />
      <PasswordField label="Password" isNew={isNew} {...fieldProps(form, 'password')} />
      <Banner text={form.failure ?? form.errors.serverUrl} />
      <Button type="submit" kind="solid" className="large" busy={form.busy}>
        {isNew ? 'Sign up' : 'Sign in'}
      </Button>
    </Form>
  );
}
