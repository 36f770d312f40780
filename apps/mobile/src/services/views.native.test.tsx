import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { dispatchCommand } from 'react-native/Libraries/ReactNative/RendererProxy';
import { webViewModule } from '../../../../test/native/modules/smallModules';
import { PdfView } from './PdfView';
import { WebView } from './WebView';

const commands = () => dispatchCommand.mock.calls.map(([, name, values]) => [name, ...values]);
beforeEach(() => dispatchCommand.mockClear());

describe('PdfView', () => {
  const props = { uri: 'file:///My%20Files/a.pdf', page: 1, onLoad: jest.fn(), onError: jest.fn() };
  const nativeView = () => screen.UNSAFE_getByType('RNPDFPdfView');
  const layOut = (width, height) =>
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width, height } } });
  const send = (message) => fireEvent(nativeView(), 'change', { nativeEvent: { message } });

  beforeEach(() => {
    render(<PdfView {...props} />);
    layOut(360, 640);
  });

  test('opens the local file and counts its pages', () => {
    expect(nativeView().props).toMatchObject({ path: '/My Files/a.pdf', singlePage: Platform.OS === 'ios' });
    send('loadComplete|3|595|842|[]');
    expect(props.onLoad).toHaveBeenLastCalledWith(3);
  });

  test('turns pages by command once loaded, and changes no native prop', () => {
    const before = JSON.stringify(screen.toJSON());
    screen.rerender(<PdfView {...props} page={2} />);
    expect(commands()).toEqual([]);

    send('loadComplete|3|595|842|[]');
    screen.rerender(<PdfView {...props} page={3} />);
    expect(commands()).toEqual([
      ['setNativePage', 2],
      ['setNativePage', 3],
    ]);
    expect(JSON.stringify(screen.toJSON())).toBe(before);
  });

  test('when the phone turns, only iOS opens the file again, at the same page', () => {
    screen.rerender(<PdfView {...props} page={2} />);
    layOut(640, 360);
    expect(nativeView().props.page).toBe(Platform.OS === 'ios' ? 2 : 1);
  });

  test('reports a file that cannot be opened', () => {
    send('error|Password required or incorrect password.');
    expect(props.onError).toHaveBeenCalled();
  });
});

describe('WebView', () => {
  const onError = jest.fn();
  const send = (name, nativeEvent) =>
    fireEvent(screen.UNSAFE_getByType('RNCWebView'), name, {
      nativeEvent,
      persist() {},
      isDefaultPrevented: () => false,
    });

  beforeEach(() => {
    onError.mockClear();
    render(<WebView url="https://search.example/?q=lyrics" onError={onError} />, {
      wrapper: NavigationContainer,
    });
  });

  test.each([
    ['https://lyrics.example/song', true],
    ['intent://open#Intent;end', false],
    ['itms-apps://app/1', false],
    ['file:///data/library.sqlite', false],
  ])('a link to %s loads: %s, and opens no other app', (url, loads) => {
    send('shouldStartLoadWithRequest', { url, lockIdentifier: 7 });
    expect(webViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(loads, 7);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });

  test.each(['loadingError', Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone'])(
    'reports %s',
    (event) => {
      send(event, { code: -2, description: 'Not found' });
      expect(onError).toHaveBeenCalledTimes(1);
    },
  );

  if (Platform.OS === 'android') {
    test('Back returns to the previous page while there is one', () => {
      send('loadingFinish', { url: 'https://lyrics.example/song', canGoBack: true });
      DeviceEventEmitter.emit('hardwareBackPress');
      send('loadingFinish', { url: 'https://search.example/?q=lyrics', canGoBack: false });
      DeviceEventEmitter.emit('hardwareBackPress');
      expect(commands()).toEqual([['goBack']]);
    });
  }
});
