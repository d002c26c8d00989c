import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { findButton, findText, renderApp, screenData } from './support/render-app';

test('the bulk message sheet shows only its field while the keyboard is open', async () => {
  await renderApp(`/jobs/${screenData.applicant.jobId}/applicants`);
  fireEvent(await findText('Marcus Bell'), 'longPress');
  fireEvent.press(await findButton('Message'));
  await findText(/Each person gets their own email/);

  useKeyboardState.mockImplementation((selectValue) => selectValue({ isVisible: true, height: 336 }));
  fireEvent.changeText(screen.UNSAFE_getByProps({ multiline: true }), 'Hello');
  expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
  expect(screen.queryByText(/Each person gets their own email/)).toBeNull();
});
