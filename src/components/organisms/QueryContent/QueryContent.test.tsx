import { onlineManager } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { QueryContent, type QueryState } from '.';

function renderQuery(state: Partial<QueryState<string>>) {
  const query = {
    data: undefined,
    dataUpdatedAt: Date.now(),
    error: null,
    isFetching: false,
    refetch: jest.fn(),
    ...state,
  };
  render(
    <QueryContent query={query} skeleton={<Text>skeleton</Text>}>
      {(data) => <Text>{data}</Text>}
    </QueryContent>,
  );
  return query;
}

beforeEach(() => onlineManager.setOnline(true));

test('a pending query renders the skeleton', () => {
  renderQuery({ isFetching: true });

  expect(screen.getByText('skeleton')).toBeOnTheScreen();
});

test('Retry refetches a failed query', () => {
  const { refetch } = renderQuery({ error: new Error('status 500') });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('fresh data has no "Last updated" banner', () => {
  renderQuery({ data: 'content' });

  expect(screen.queryByText(/^Last updated/)).toBeNull();
});

test('cached data stays visible offline, under "Last updated"', () => {
  onlineManager.setOnline(false);

  renderQuery({ data: 'content' });

  expect(screen.getByText('content')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});

test('a 404 replaces cached data', () => {
  renderQuery({
    data: 'content',
    error: Object.assign(new Error('status 404'), { status: 404 }),
  });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByText('content')).toBeNull();
});
