import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, renderHook, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { findButton, findText, renderApp, screenData, WAIT_OPTIONS } from './support/render-app';

import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { AppThemeProvider } from '@/context/theme-provider';
import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';
import { startSession } from '@/lib/session/session';

const backListeners = new Set();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});

/** Returns false when Android would leave the app. */
function pressHardwareBack() {
  let isHandled;
  act(() => void (isHandled = [...backListeners].reverse().some((listener) => listener())));
  return isHandled;
}

test('a link that reaches the running app while signed out opens after sign-in', async () => {
  await renderApp('/', null);
  await findButton('Create account');
  act(() => router.navigate(`/jobs/${screenData.jobIds.live}`));
  await findButton('Create account');

  await act(() => startSession(screenData.sessions.owner));
  expect(await findText('Job details')).toBeOnTheScreen();
});

test('an action opens its own sheet once the action sheet has left, and a new screen closes that sheet', async () => {
  await renderApp(`/jobs/${screenData.jobIds.live}`);
  fireEvent.press(await findButton('Actions'));
  fireEvent.press(await findButton('Close early'));
  await findText('Close this job early?');

  act(() => router.push('/billing'));
  await waitFor(
    () => expect(screen.queryByText('Close this job early?', { includeHiddenElements: true })).toBeNull(),
    WAIT_OPTIONS,
  );
});

test('a toast shows inside the open sheet and outlasts it', async () => {
  await renderApp('/settings');
  fireEvent.press(await findButton('Sign out'));
  act(() => showToast('Saved'));
  expect(within(screen.getByLabelText('Sign out?')).getByText('Saved')).toBeOnTheScreen();

  fireEvent.press(await findButton('Stay signed in'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('an exclusive sheet is not presented until the other sheet has left', () => {
  function createSheets(isFirstVisible, isSecondVisible) {
    return (
      <>
        <Sheet title="First" visible={isFirstVisible} onClose={jest.fn()} />
        <Sheet exclusive title="Second" visible={isSecondVisible} onClose={jest.fn()} />
      </>
    );
  }
  render(createSheets(true, false), { wrapper: AppThemeProvider });
  screen.rerender(createSheets(true, true));
  expect(screen.queryByText('Second')).toBeNull();
  screen.rerender(createSheets(false, true));
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a sheet is not dismissed until its nested sheet has left', () => {
  function createSheets(isOuterVisible, isInnerVisible) {
    return (
      <Sheet title="Outer" visible={isOuterVisible} onClose={jest.fn()}>
        <Sheet title="Inner" visible={isInnerVisible} onClose={jest.fn()} />
      </Sheet>
    );
  }
  render(createSheets(true, true), { wrapper: AppThemeProvider });
  screen.rerender(createSheets(false, true));
  expect(screen.getByText('Outer')).toBeOnTheScreen();
  screen.rerender(createSheets(false, false));
  expect(screen.queryByText('Outer')).toBeNull();
});

test('a sheet calls the onDismiss of the render that hides it', () => {
  const onDismiss = jest.fn();
  render(<Sheet visible title="Sheet" onClose={jest.fn()} />, { wrapper: AppThemeProvider });
  screen.rerender(<Sheet visible={false} title="Sheet" onClose={jest.fn()} onDismiss={onDismiss} />);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('runAfterDismissal runs its action at once when the sheet has already left', () => {
  const action = jest.fn();
  renderHook(() => useSheetDismissal(jest.fn())).result.current.runAfterDismissal(action);
  expect(action).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('the back button ends a selection, then leads from a linked screen up to Jobs, then leaves the app', async () => {
    await renderApp(`/jobs/${screenData.applicant.jobId}/applicants`);
    // Without layout events, FlatList renders only its first rows.
    const [firstRow] = await screen.findAllByRole('link', { name: /, unread, / }, WAIT_OPTIONS);
    fireEvent(firstRow, 'longPress');
    await findText('1 selected');

    for (const expectedTitle of ['Applicants', 'Job details', 'Jobs']) {
      expect(pressHardwareBack()).toBe(true);
      await screen.findByRole('heading', { name: expectedTitle }, WAIT_OPTIONS);
    }
    expect(pressHardwareBack()).toBe(false);
  });
}
