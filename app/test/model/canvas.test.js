import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Text } from 'react-native';
import { ModelCanvas } from '../../src/components/model/ModelCanvas';
import { renderScreen } from '../kit/renderScreen';

const mockPages = [];

jest.mock('@portal/viewer/page.html', () => 1, { virtual: true });
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file://bundle/page.html' }) }) },
}));
jest.mock('expo-file-system', () => {
  const { blankDevice, nativeModules } = require('../sync/kit/nativeModules');
  return nativeModules(blankDevice())['expo-file-system'];
});
// Runs what is injected, as a page would, and keeps the commands.
jest.mock('react-native-webview', () => {
  const { Component } = require('react');
  class WebView extends Component {
    commands = [];
    componentDidMount() {
      mockPages.push(this);
    }
    injectJavaScript(script) {
      new Function('viewer', script)({ send: (command) => this.commands.push(command) });
    }
    render() {
      return null;
    }
  }
  return { WebView };
});

const SCENE = {
  uri: 'file://documents/portal/people/1/cache/model',
  // Every character that a class can be, quotes and backslashes included.
  paint: { palette: [{ color: 'grey' }], classes: String.fromCharCode(...Array(200).keys()) },
  selected: [4],
  cut: { axis: 'z', at: 0.5 },
  insets: { top: 64, bottom: 0 },
  flight: { serials: [4] },
};
const POSE = { target: [1, 2, 3], yaw: 1, pitch: 0.2, span: 9, lens: 0.42 };

const page = () => mockPages.at(-1);
const report = (message) =>
  act(() => page().props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
const received = () => Object.fromEntries(page().commands.map(({ type, ...command }) => [type, command]));

async function open() {
  new File('file://bundle/page.html').write('<html>');
  const handlers = { onTap: jest.fn(), onShown: jest.fn(), onBadFile: jest.fn() };
  await renderScreen(() => (
    <ModelCanvas scene={SCENE} {...handlers}>
      <Text>Controls</Text>
    </ModelCanvas>
  ));
  await report({ type: 'ready' });
  return handlers;
}

test('the page is loaded as a file, from the folder that holds the model', async () => {
  const { onTap } = await open();
  const { source, allowingReadAccessToURL, ...props } = page().props;
  expect(await new File(source.uri).text()).toBe('<html>');
  expect([source.uri, SCENE.uri].every((uri) => uri.startsWith(allowingReadAccessToURL))).toBe(true);
  expect(props).toMatchObject({
    allowFileAccess: true,
    allowFileAccessFromFileURLs: true,
    originWhitelist: ['file://*'],
  });
  expect(received()).toMatchObject({ open: { url: SCENE.uri }, paint: SCENE.paint });

  await report({ type: 'shown' });
  expect(screen.getByText('Controls')).toBeTruthy();
  expect(received().frame).toEqual(SCENE.flight);
  await report({ type: 'tap', serial: 4, gesture: 'single' });
  expect(onTap).toHaveBeenCalledWith(expect.objectContaining({ serial: 4 }));
});

test.each([
  ['iOS ends the web view', () => act(() => page().props.onContentProcessDidTerminate())],
  ['Android ends the web view', () => act(() => page().props.onRenderProcessGone())],
  ['the graphics context stays lost', () => report({ type: 'error', code: 'context-lost' })],
])('when %s, model, colours, camera and selection come back', async (_, end) => {
  await open();
  await report({ type: 'shown' });
  await report({ type: 'camera', pose: POSE });
  const first = page();

  await end();
  expect(page()).not.toBe(first);
  await report({ type: 'ready' });
  await report({ type: 'shown' });

  expect(received()).toMatchObject({
    open: { url: SCENE.uri, pose: POSE },
    paint: SCENE.paint,
    select: { serials: [4] },
    section: { cut: SCENE.cut },
  });
  expect(received().frame).toBeUndefined();
});

test('a page that keeps dying ends in a message', async () => {
  await open();
  for (let deaths = 0; deaths < 4; deaths++) await act(() => page().props.onRenderProcessGone());
  expect(screen.getByText('Could not show the model')).toBeTruthy();
});

test('a damaged file is handed back for repair, and a lack of WebGL is explained', async () => {
  const { onBadFile } = await open();
  await report({ type: 'error', code: 'damaged' });
  expect(onBadFile).toHaveBeenCalledWith('damaged');
  await report({ type: 'error', code: 'no-webgl' });
  expect(screen.getByText('This device cannot draw 3D')).toBeTruthy();
});
