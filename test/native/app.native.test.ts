import { act, configure, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PdfView } from '../../apps/mobile/src/services/PdfView';
import { willPick } from './modules/documentPicker';
import { keepAwake, nativeClipboard, nativeShare } from './modules/smallModules';
import { nativePlayer } from './modules/trackPlayer';
import { fill, goBack, launch, pressPedal, registeredName, see, tap } from './phone';

configure({ asyncUtilTimeout: 30_000 });

const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
// The app's own timers and queries rightly go on between a test's steps.
const isAboutAct = ([message]) => /act\(/.test(message);

beforeEach(launch);
afterEach(() => expect(errors.mock.calls.splice(0).filter((call) => !isAboutAct(call))).toEqual([]));

const expectTexts = (testId: string, texts: RegExp[]) =>
  waitFor(() => {
    const found = screen.getAllByTestId(testId);
    expect(found).toHaveLength(texts.length);
    texts.forEach((text, index) => expect(found[index]).toHaveTextContent(text));
  });

const expectOnStage = (text: RegExp) => expectTexts('stage-header', [text]);
const findView = (type) => waitFor(() => screen.UNSAFE_getByType(type));

/** Does the native side's part: gives the page its room, then opens the file. */
async function openPdf(pageCount: number) {
  const frame = (await findView(PdfView)).findByType('View');
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  const { onChange } = (await findView('RNPDFPdfView')).props;
  act(() => onChange({ nativeEvent: { message: `loadComplete|${pageCount}|595|842|[]` } }));
}

// One story. Each test launches the app again, and finds what the earlier ones saved.
describe('from a fresh install to a gig', () => {
  test('starts under the name that both native projects ask for, with an empty library', async () => {
    expect(registeredName).toBe('Downstage');
    await tap('Continue without an account');
    await see('No songs yet');
  });

  test('writes a song with an MP3, then transposes and plays it', async () => {
    await tap('Add song');
    await fill({ Title: 'River Road', Duration: '3:30', Lyrics: '[G]Hello [C]world' });
    willPick({ name: 'Take 1.mp3', content: 'ID3\x04\0\0\0\0\0\0' });
    await tap(/^Attach MP3/, 'Choose from this device');
    await see('Take 1.mp3');
    expect(keepAwake.isOn).toBe(false);

    await tap('Save', 'Transpose up', 'Transpose up', 'Play MP3');
    await expectTexts('chord', [/^A/, /^D/]);
    await waitFor(() =>
      expect(nativePlayer).toMatchObject({ state: 'playing', track: { title: 'River Road' } }),
    );
    expect(keepAwake.isOn).toBe(true);

    await goBack();
    await waitFor(() => expect(nativePlayer.track).toBeNull());
    expect(keepAwake.isOn).toBe(false);
  });

  test('pastes lyrics from a search, and asks before Back throws them away', async () => {
    await fill({ 'Search songs': 'hello' });
    await tap(/River Road/, 'Edit', 'Search lyrics');
    expect((await findView('RNCWebView')).props.newSource.uri).toMatch(/^https:.*River/);
    nativeClipboard.setString('A second verse');
    await tap('Paste into the song');
    await screen.findByDisplayValue(/A second verse/);

    await goBack();
    await tap(/^Discard/);
    await screen.findByRole('button', { name: 'Perform' });
  });

  test('a second tap on Back, while the screen slides away, leaves no further', async () => {
    await tap(/River Road/, 'Edit');
    await screen.findByLabelText('Title');
    const back = screen.getAllByRole('button', { name: 'Back' }).at(-1);
    await act(async () => [back, back].forEach((button) => fireEvent.press(button)));
    await screen.findByRole('button', { name: 'Perform' });
  });

  test('imports a chart, a spreadsheet and a PDF', async () => {
    willPick(
      { name: 'cafe.cho', content: Buffer.from('\ufeff{title: Café Lights}\n[Am]Late again', 'utf16le') },
      { name: 'songs.csv', content: 'title,duration\nTin Roof,3:00\n' },
      { name: 'Waltz.pdf', content: '%PDF-1.7' },
    );
    await tap(/^Import/, /^Dropbox/, /^Import 3 songs/);
    await expectTexts('song-row', [/Café Lights/, /River Road/, /Tin Roof/, /Waltz/]);
  });

  test('builds a setlist, reorders it as a screen reader does, and shares it', async () => {
    await tap(/^Setlists/, 'New setlist');
    await fill({ Name: 'Friday Gig' });
    await tap(/^Date/, /\b15\b/, 'Create', 'Add songs', /Waltz/, /River Road/, /Tin Roof/, 'Add 3 songs');
    await expectTexts('row-title', [/Waltz/, /River Road/, /Tin Roof/]);

    const row = within(screen.getAllByTestId('order-row')[1]).getByText('River Road');
    await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'up' } }));
    await tap(/^Waltz/, 'Insert break after', 'Insert');
    await expectTexts('row-title', [/River Road/, /Waltz/, /Break/, /Tin Roof/]);

    await tap('More', 'Share');
    await waitFor(() =>
      expect(nativeShare.open.mock.lastCall[0].message).toMatch(/1\. River Road[^]*0:06:30/),
    );
  });

  test("plays it by pedal, through the PDF's pages and the break", async () => {
    await tap(/^Setlists/, /^Friday Gig/, 'Perform');
    await expectOnStage(/River Road/);
    expect(keepAwake.isOn).toBe(true);
    await tap('Zoom in');

    await pressPedal('ArrowRight');
    await openPdf(2);
    await pressPedal('ArrowRight');
    await expectOnStage(/Waltz.*Page 2 of 2/);
    await pressPedal('PageDown');
    await see('Set 2');
    await pressPedal('ArrowRight');
    await expectOnStage(/Tin Roof/);

    if (Platform.OS === 'android') await goBack();
    await tap(Platform.OS === 'android' ? 'Leave' : 'Exit');
    await see('Friday Gig');
    expect(keepAwake.isOn).toBe(false);
  });

  test('hears the pedal in Settings, and offers to sign in', async () => {
    await tap(/^Settings/);
    await see('Not backed up');
    await tap(/^Pedal/);
    await pressPedal('Space');
    await see('Space arrived');
    await goBack();
    await tap('Sign in');
    await screen.findByLabelText('E-mail');
  });
});
