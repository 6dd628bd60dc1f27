import { Platform } from 'react-native';

import {
  createFilePickerService,
  type DocumentPickerLibrary,
} from './filePicker';

const URI =
  Platform.OS === 'ios'
    ? 'file:///tmp/June%20events.csv'
    : 'content://documents/primary%3AJune.csv';

function createService(size: null | number = 3) {
  const pick = jest
    .fn()
    .mockResolvedValue([{ name: 'June events.csv', size, uri: URI }]);
  const picker = {
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: (error: object) => 'code' in error,
    pick,
  } as unknown as DocumentPickerLibrary;
  const fileSystem = {
    readFile: jest.fn().mockResolvedValue('//5h'),
    unlink: jest.fn(),
  };
  return {
    fileSystem,
    pick,
    service: createFilePickerService(picker, fileSystem),
  };
}

test('the bytes of the picked file are returned undecoded', async () => {
  const result = await createService().service.pickFile({ maxBytes: 3 });

  expect(
    result.status === 'picked' && [...new Uint8Array(result.file.bytes)],
  ).toEqual([0xff, 0xfe, 0x61]);
});

test('a file URL is decoded, and a content URI is not', async () => {
  const { fileSystem, service } = createService();

  await service.pickFile({ maxBytes: 3 });

  expect(fileSystem.readFile).toHaveBeenCalledWith(
    Platform.OS === 'ios' ? 'file:///tmp/June events.csv' : URI,
    'base64',
  );
});

test('only the temporary copy on iOS is deleted', async () => {
  const { fileSystem, service } = createService();

  await service.pickFile({ maxBytes: 3 });

  expect(fileSystem.unlink).toHaveBeenCalledTimes(
    Platform.OS === 'ios' ? 1 : 0,
  );
});

test('a file above maxBytes is not read', async () => {
  const { fileSystem, service } = createService();

  expect(await service.pickFile({ maxBytes: 2 })).toEqual({
    name: 'June events.csv',
    status: 'too_large',
  });
  expect(fileSystem.readFile).not.toHaveBeenCalled();
});

test('a file of unknown size is checked after reading', async () => {
  expect(
    await createService(null).service.pickFile({ maxBytes: 2 }),
  ).toMatchObject({ status: 'too_large' });
});

test('a dismissed picker resolves to cancelled', async () => {
  const { pick, service } = createService();
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await service.pickFile({ maxBytes: 3 })).toEqual({
    status: 'cancelled',
  });
});

test('an unreadable file rejects', async () => {
  const { fileSystem, service } = createService();
  fileSystem.readFile.mockRejectedValue(new Error('ENOENT'));

  await expect(service.pickFile({ maxBytes: 3 })).rejects.toThrow('ENOENT');
});
