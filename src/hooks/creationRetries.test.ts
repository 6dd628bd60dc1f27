import { renderHook } from '@testing-library/react-native';

import { useCreateOrUpdate, useCreationId } from './creationRetries';

test('unchanged values keep their id', () => {
  const getId = renderHook(useCreationId).result.current;

  expect(getId({ name: 'Maya' })).toBe(getId({ name: 'Maya' }));
});

test('edited values get a new id', () => {
  const getId = renderHook(useCreationId).result.current;

  expect(getId({ name: 'Maya' })).not.toBe(getId({ name: 'Mia' }));
});

test('a first attempt sends no update', async () => {
  const update = jest.fn();
  const create = (body: { id: string }) => Promise.resolve(body);
  const save = renderHook(() => useCreateOrUpdate(create, update)).result
    .current;

  await save({ id: 'booking-1' });

  expect(update).not.toHaveBeenCalled();
});

test('a retry after a lost response applies the edited body', async () => {
  const create = jest
    .fn()
    .mockRejectedValueOnce(new Error('timeout'))
    .mockResolvedValue({ id: 'booking-1', priceMinor: 100 });
  const update = (_id: string, body: { id: string; priceMinor: number }) =>
    Promise.resolve(body);
  const save = renderHook(() =>
    useCreateOrUpdate<{ id: string; priceMinor: number }, { id: string }>(
      create,
      update,
    ),
  ).result.current;
  await expect(save({ id: 'booking-1', priceMinor: 100 })).rejects.toThrow(
    'timeout',
  );

  const booking = await save({ id: 'booking-1', priceMinor: 200 });

  expect(booking).toEqual({ id: 'booking-1', priceMinor: 200 });
});
