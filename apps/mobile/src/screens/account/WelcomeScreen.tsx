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
      <PageScroll contentContainerStyle={[styles.column, styles.content]}>
        <View style={styles.pitch}>
          <View style={styles.brand}>
            <Logo size={48} />
            <Label variant="page" role="heading" style={styles.name}>
              Downstage
            </Label>
          </View>
          <Label tone="second">
            Your songs, chords and setlists, hands-free on stage. A free account backs them up and puts them
            on the website.
          </Label>
        </View>
        <SignInCard onSignedIn={enter} />
      </PageScroll>
      {/* Outside the scroll, so that a small phone does not suggest that an account is needed. */}
      <View style={[styles.column, styles.footer]}>
        <Button label="Continue without an account" onPress={enter} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 460, alignSelf: 'center' },
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: GAPS.page, paddingBottom: GAPS.small },
  footer: { paddingHorizontal: GAPS.page, paddingVertical: GAPS.medium },
  brand: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: GAPS.medium },
  pitch: { gap: GAPS.small },
  name: { fontSize: PHONE_TEXT.poster },
});
