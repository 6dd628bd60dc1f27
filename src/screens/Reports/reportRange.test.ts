import { getAdjacentRange } from './reportRange';

describe('getAdjacentRange', () => {
  test('steps to the whole next month', () => {
    const range = getAdjacentRange(
      { dates: { from: '2028-01-01', to: '2028-01-31' }, unit: 'month' },
      1,
    );

    expect(range?.dates).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  });

  test('steps custom dates by their own length', () => {
    const range = getAdjacentRange(
      { dates: { from: '2027-06-11', to: '2027-06-13' }, unit: 'custom' },
      -1,
    );

    expect(range?.dates).toEqual({ from: '2027-06-08', to: '2027-06-10' });
  });

  test('stops at the first year that the server accepts', () => {
    const range = getAdjacentRange(
      { dates: { from: '2000-01-01', to: '2000-12-31' }, unit: 'year' },
      -1,
    );

    expect(range).toBeUndefined();
  });
});
