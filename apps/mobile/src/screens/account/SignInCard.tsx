import { useSignInForm, type SignInMode } from '@downstage/client/account';
import { fieldProps } from '@downstage/client/forms';
import { GAPS, TOUCH_TARGET } from '@downstage/core/design';
import Server from 'lucide-react-native/icons/server';
import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Banner, Button, Card, Field, Glyph, Label, Touchable } from '../../components/ui';
import { PasswordField } from './PasswordField';

export function SignInCard({ onSignedIn }: { onSignedIn: () => void }) {
  const [mode, setMode] = useState<SignInMode>('signIn');
  const form = useSignInForm(mode);
  const [editsServer, setEditsServer] = useState(form.texts.serverUrl === '');
  const password = useRef<TextInput>(null);
  const isNew = mode === 'signUp';
  if (form.errors.serverUrl && !editsServer) setEditsServer(true);

  async function submit() {
    if (await form.submit()) onSignedIn();
  }

  return (
    <Card>
      <Field
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
        {...fieldProps(form, 'email')}
      />
      <PasswordField
        ref={password}
        label="Password"
        isNew={isNew}
        enterKeyHint="go"
        onSubmitEditing={submit}
        {...fieldProps(form, 'password')}
      />
      {editsServer && (
        <Field
          label="Server address"
          placeholder="songs.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          {...fieldProps(form, 'serverUrl')}
        />
      )}
      {!!form.failure && <Banner text={form.failure} />}
      <Button
        large
        kind="solid"
        label={isNew ? 'Sign up' : 'Sign in'}
        busy={form.busy}
        onPress={submit}
        style={styles.submit}
      />
      <View style={styles.others}>
        <Button
          kind="plain"
          label={isNew ? 'I have an account' : 'Create an account'}
          onPress={() => setMode(isNew ? 'signIn' : 'signUp')}
        />
        {!editsServer && (
          <Touchable aria-label="Change server" onPress={() => setEditsServer(true)} style={styles.server}>
            <Glyph icon={Server} size={15} tone="third" />
            <Label variant="label" tone="third">
              Server
            </Label>
          </Touchable>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: GAPS.tight },
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', margin: -GAPS.small },
  server: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GAPS.medium,
  },
});
