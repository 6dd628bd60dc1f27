import {
  act,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { View } from 'react-native';

import { showToast } from '.';
import { renderWithProviders } from '../../../../test/renderApp';
import { createStubApi } from '../../../../test/stubApi';

test('a toast hides by itself', async () => {
  await renderWithProviders(<View />, {
    adapter: createStubApi({}).adapter,
    token: null,
  });

  act(() => showToast('Saved'));

  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await waitForElementToBeRemoved(() => screen.queryByText('Saved'));
});
