import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';

import { Button } from '@/components/atoms';

import { BottomSheet } from '.';
import { renderWithProviders } from '../../../../test/renderApp';
import { createStubApi } from '../../../../test/stubApi';

function NestedSheets() {
  const [isOuterOpen, setIsOuterOpen] = useState(true);
  const [isInnerOpen, setIsInnerOpen] = useState(true);
  const [pressCount, setPressCount] = useState(0);
  const closeOuter = () => setIsOuterOpen(false);
  const closeInner = () => setIsInnerOpen(false);
  return (
    <BottomSheet onClose={closeOuter} title="Outer" visible={isOuterOpen}>
      <BottomSheet onClose={closeInner} title="Inner" visible={isInnerOpen}>
        <Button
          label={`Count ${pressCount}`}
          onPress={() => setPressCount(pressCount + 1)}
        />
        <Button label="Close inner" onPress={closeInner} />
        <Button label="Close outer" onPress={closeOuter} />
      </BottomSheet>
    </BottomSheet>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() =>
  renderWithProviders(<NestedSheets />, {
    adapter: createStubApi({}).adapter,
    token: null,
  }),
);

test('a nested sheet has its own Modal on Android only', () => {
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(
    Platform.OS === 'ios' ? 1 : 2,
  );
});

test('a nested sheet renders its updated props', () => {
  pressButton('Count 0');

  expect(screen.getByRole('button', { name: 'Count 1' })).toBeOnTheScreen();
});

test('closing a nested sheet keeps the outer sheet open', () => {
  pressButton('Close inner');

  expect(screen.queryByText('Inner')).toBeNull();
  expect(screen.getByText('Outer')).toBeOnTheScreen();
});

test('closing the outer sheet closes its nested sheet', () => {
  pressButton('Close outer');

  expect(screen.queryByText('Inner')).toBeNull();
});
