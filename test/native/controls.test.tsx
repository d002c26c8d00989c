import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';

import { CountBubble } from '@/components/ui/count-bubble';
import { SegmentedControl } from '@/components/ui/segmented-control';

test('the line height of a count equals the height of its bubble at a large font scale', () => {
  expect(PixelRatio.getFontScale()).toBe(2);
  render(<CountBubble count={7} />);
  expect(screen.getByText('7')).toHaveStyle({ height: 18, lineHeight: 18 });
});

test('an unselected segment opts out of view flattening, which would lose its border radius', () => {
  const segments = ['first', 'second'].map((value) => ({ value, label: value }));
  render(<SegmentedControl label="Status" segments={segments} value="first" onChange={jest.fn()} />);
  const flattenedViews = screen
    .getByRole('tab', { name: 'second' })
    .findAll(({ type, props }) => type === 'View' && props.collapsable !== false);
  expect(flattenedViews.filter(({ props }) => StyleSheet.flatten(props.style)?.borderRadius)).toHaveLength(0);
});
