import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { files } from '../files/files';
import { DocumentView } from './DocumentView';
import { SystemDocumentView } from './SystemDocumentView';

const PAGE_URI = 'file:///cache/ExponentAsset-1.html';
const FILE_URI = 'file:///cache/attachments/1.pdf';
const mockPostMessage = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View testID="web-view" {...props} />;
    },
  };
});
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({ localUri: 'file:///cache/ExponentAsset-1.html' }),
    }),
  },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'id' }));
jest.mock('../files/files', () => ({
  files: { copyFile: jest.fn(), deletePath: jest.fn(), getUri: (path) => `file:///var/${path}` },
}));

async function renderDocumentView() {
  const props = { ref: createRef(), onLoad: jest.fn(), onMessage: jest.fn(), onError: jest.fn() };
  render(<DocumentView uri={FILE_URI} {...props} />);
  return { ...props, webView: await screen.findByTestId('web-view') };
}

beforeEach(() => jest.clearAllMocks());

test('loads the page from where it can read the document', async () => {
  const { webView, onLoad } = await renderDocumentView();

  fireEvent(webView, 'load');

  const { source, allowingReadAccessToURL } = webView.props;
  expect([source.uri, onLoad.mock.lastCall[0], allowingReadAccessToURL]).toEqual(
    Platform.select({
      android: [PAGE_URI, FILE_URI, undefined],
      ios: ['viewer.html', 'document', ''].map((name) => `file:///var/temporary/id/${name}`),
    }),
  );
});

test('deletes its copies when closed', async () => {
  await renderDocumentView();

  await act(async () => screen.unmount());

  await waitFor(() => expect(files.deletePath).toHaveBeenCalledWith('temporary/id'));
});

test('exchanges messages as JSON', async () => {
  const { webView, ref, onMessage } = await renderDocumentView();

  ref.current.send({ type: 'toggleZoom' });
  fireEvent(webView, 'message', { nativeEvent: { data: '{"type":"opened"}' } });

  expect(mockPostMessage).toHaveBeenCalledWith('{"type":"toggleZoom"}');
  expect(onMessage).toHaveBeenCalledWith({ type: 'opened' });
});

test('allows no navigation but to its own page', async () => {
  const { source, onShouldStartLoadWithRequest } = (await renderDocumentView()).webView.props;
  const urls = [source.uri, FILE_URI, 'https://example.com/', 'tel:1', 'x-apple-ql-id://1'];

  expect(urls.filter((url) => onShouldStartLoadWithRequest({ url }))).toEqual([source.uri]);
});

test.each(['onRenderProcessGone', 'onContentProcessDidTerminate', 'onError'])(
  'reports %s as an error',
  async (eventName) => {
    const { webView, onError } = await renderDocumentView();

    webView.props[eventName]({ nativeEvent: {} });

    expect(onError).toHaveBeenCalled();
  },
);

test("shows the system's preview with scripts off", () => {
  render(<SystemDocumentView uri="file:///cache/attachments/1.doc" onError={jest.fn()} />);

  expect(screen.getByTestId('web-view').props.javaScriptEnabled).toBe(false);
});
