import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent } from '@testing-library/react-native';
import { Directory, File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';

import { deleteLocalApplicantData } from '@/lib/offline/applicant-data';
import { downloadFile } from '@/lib/platform/download';
import { pickLogo } from '@/lib/platform/logo-picker';
import { pickResume } from '@/lib/platform/resume-picker';
import { endSession, startSession } from '@/lib/session/session';
import { formatDateTime, formatTime } from '@/lib/time-text';

import { findButton, findText, renderApp, screenData } from './support/render-app';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: null })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

test('Call and Email hand off to the system, and a device without a dialer shows the number', async () => {
  const { id, phone, email, formattedPhone } = screenData.applicant;
  await renderApp(`/applicants/${id}`);
  fireEvent.press(await findButton('Call'));
  expect(Linking.openURL).toHaveBeenLastCalledWith(`tel:${phone}`);
  fireEvent.press(await findButton('Email'));
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining(`mailto:${email}?subject=`));

  Linking.openURL.mockRejectedValueOnce(new Error('No handler for the tel: scheme'));
  fireEvent.press(await findButton('Call'));
  expect(await findText(/Can’t call from here/)).toHaveTextContent(formattedPhone, { exact: false });
});

test('the bearer token is stored only in the secure store, until the session ends', async () => {
  const session = screenData.sessions.owner;
  await startSession(session);
  expect(await SecureStore.getItemAsync('hirebell.token')).toBe(session.token);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(session.token);

  await endSession();
  expect(await SecureStore.getItemAsync('hirebell.token')).toBeNull();
});

function downloadFlyer(jobId) {
  return downloadFile({ url: `/jobs/${jobId}/flyer.pdf`, fileName: 'Cook [nights].pdf', mimeType: 'application/pdf' });
}

test('downloadFile shares a file whose URI has no bracket, which Android would reject', async () => {
  await startSession(screenData.sessions.owner);
  await downloadFlyer(screenData.jobIds.live);
  expect(Sharing.shareAsync.mock.lastCall[0]).toMatch(/downloads\/Cook%20_nights_\.pdf$/);
});

test('downloadFile resolves when the share sheet reports no result, and rejects when it cannot open', async () => {
  await startSession(screenData.sessions.owner);
  Sharing.shareAsync.mockReturnValueOnce(new Promise(() => undefined));
  await expect(downloadFlyer(screenData.jobIds.live)).resolves.toBeUndefined();

  Sharing.shareAsync.mockRejectedValueOnce(new Error('The file is not readable'));
  await expect(downloadFlyer(screenData.jobIds.live)).rejects.toThrow('The file is not readable');
});

test('deleting an applicant deletes the downloaded files', async () => {
  await startSession(screenData.sessions.owner);
  // The mocked file system stores nothing.
  Object.defineProperty(Directory.prototype, 'exists', { configurable: true, get: () => true, set: () => undefined });
  const deleteDirectory = jest.spyOn(Directory.prototype, 'delete');
  await deleteLocalApplicantData(screenData.applicant.id);
  expect(deleteDirectory.mock.contexts.map(({ uri }) => uri)).toEqual([expect.stringContaining('/downloads')]);
});

test('downloadFile rejects with the error code of the response', async () => {
  await startSession(screenData.sessions.owner);
  await expect(downloadFlyer(screenData.applicant.id)).rejects.toMatchObject({ code: 'not_found' });
});

test.each([pickLogo, pickResume])('%p asks the photo library to convert HEIC', async (pickPhoto) => {
  expect(await pickPhoto('photos')).toEqual({});
  const [options] = ImagePicker.launchImageLibraryAsync.mock.lastCall;
  expect(options.preferredAssetRepresentationMode).toBe('compatible');
  expect(options.quality).toBeLessThan(1);
});

test.each([
  [
    { width: 3024, height: 4032 },
    { width: 384, height: 512 },
  ],
  [
    { width: 5000, height: 2 },
    { width: 512, height: 1 },
  ],
  [
    { width: 200, height: 80 },
    { width: 200, height: 80 },
  ],
])('a logo of %j is read from a PNG of %j', async (size, expectedSize) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///photo.jpg', ...size }] });
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: async ({ format }) => ({ uri: `file:///resized.${format}` }),
  };
  const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn() };
  jest.spyOn(ImageManipulator, 'manipulate').mockReturnValueOnce(context);
  const content = new ArrayBuffer(1);
  jest.spyOn(File.prototype, 'arrayBuffer').mockResolvedValueOnce(content);

  expect(await pickLogo('photos')).toEqual({ logo: { uri: 'file:///resized.png', content } });
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('a time has a no-break space before AM or PM', () => {
  expect(formatDateTime('2027-08-14T02:30:00Z', 'America/Denver')).toBe('Aug 13, 8:30\u00a0PM');
  expect(formatTime('2027-08-14T02:30:00Z', 'UTC')).toBe('2:30\u00a0AM');
});
