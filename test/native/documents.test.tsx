import { expect, jest, test } from '@jest/globals';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';

import './support/render-app';

import { DocumentPreview } from '@/components/documents/document-preview';
import { queryClient } from '@/lib/api/query-client';
import { apiUrl } from '@/lib/config';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

const document = {
  id: 'resume',
  fileName: 'cv.pdf',
  mimeType: 'application/pdf',
  byteCount: 2048,
  fileUrl: `${apiUrl}/file`,
  viewerUrl: `${apiUrl}/viewer?signature=first`,
};

function createPreview(changes = {}) {
  return (
    <QueryClientProvider client={queryClient}>
      <DocumentPreview document={{ ...document, ...changes }} />
    </QueryClientProvider>
  );
}

function getWebView() {
  return screen.UNSAFE_getByType('WebView');
}

function postViewerEvent(event) {
  fireEvent(getWebView(), 'message', { nativeEvent: { data: JSON.stringify(event) } });
}

test('a rendered document neither reloads for a new signature nor navigates', () => {
  render(createPreview());
  postViewerEvent({ type: 'rendered', pageCount: 2 });
  screen.rerender(createPreview({ viewerUrl: `${apiUrl}/viewer?signature=second` }));

  const { source, onShouldStartLoadWithRequest } = getWebView().props;
  expect(source).toEqual({ uri: document.viewerUrl });
  expect(onShouldStartLoadWithRequest({ url: document.viewerUrl })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: `${apiUrl}/careers` })).toBe(false);
});

test('a failed render offers the download and the browser', () => {
  render(createPreview());
  postViewerEvent({ type: 'failed', reason: 'password_protected' });
  expect(screen.getByRole('button', { name: 'Download' })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Open in browser' }));
  expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(document.fileUrl);
});
