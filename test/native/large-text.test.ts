import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { findText, renderApp } from './support/render-app';

function setFontScale(fontScale) {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
}

test('a row leaves out its avatar from a fontScale of 1.5, and keeps its text', async () => {
  await renderApp('/team');
  await findText('Jonas Weber');
  const queryInitials = () => screen.queryByText('JW', { includeHiddenElements: true });

  setFontScale(1.3);
  expect(queryInitials()).not.toBeNull();
  setFontScale(1.5);
  expect(queryInitials()).toBeNull();
  expect(screen.getByText('Jonas Weber')).toBeOnTheScreen();
});
