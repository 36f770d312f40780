import { useClient } from '@downstage/client';
import { GAPS, PHONE_TEXT } from '@downstage/core/design';
import { StyleSheet, View } from 'react-native';
import { Button, Label, Logo, Page, PageScroll } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { SignInCard } from './SignInCard';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { settings, notices } = useClient();

  async function enter() {
    await notices.attempt(settings.change({ welcomed: true }));
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  return (
    <Page>
      <PageScroll contentContainerStyle={styles.content}>
        <View style={styles.pitch}>
          <Logo size={60} />
          <Label variant="page" role="heading" style={styles.name}>
            Downstage
          </Label>
          <Label tone="second">
            Your songs, chords and setlists, hands-free on stage. A free account backs them up and puts them
            on the website.
          </Label>
        </View>
        <SignInCard onSignedIn={enter} />
        <Button label="Continue without an account" onPress={enter} />
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingTop: GAPS.section,
  },
  pitch: { gap: GAPS.small },
  name: { fontSize: PHONE_TEXT.poster, marginTop: GAPS.tight },
});
