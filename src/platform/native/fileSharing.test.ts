import { createFileSharingService } from './fileSharing';

const CSV_FILE = { content: 'a,b', mimeType: 'text/csv', name: 'hours.csv' };

function createService({ directoryExists = true, success = true } = {}) {
  const fileSystem = {
    CachesDirectoryPath: '/cache',
    exists: jest.fn().mockResolvedValue(directoryExists),
    mkdir: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  };
  const share = { open: jest.fn().mockResolvedValue({ message: '', success }) };
  return {
    fileSystem,
    service: createFileSharingService(fileSystem, share),
    share,
  };
}

test('bytes are written unchanged, BOM included', async () => {
  const { fileSystem, service } = createService();

  await service.shareFile({
    ...CSV_FILE,
    content: Uint8Array.of(0xef, 0xbb, 0xbf, 0x61).buffer,
  });

  expect(fileSystem.writeFile).toHaveBeenCalledWith(
    '/cache/exports/hours.csv',
    '77u/YQ==',
    'base64',
  );
});

test('a file name cannot leave the export directory or break the URL', async () => {
  const { service, share } = createService();

  await service.shareFile({ ...CSV_FILE, name: '../June #1.csv' });

  expect(share.open).toHaveBeenCalledWith({
    failOnCancel: false,
    type: 'text/csv',
    url: 'file:///cache/exports/..-June-1.csv',
  });
});

test('a dismissed share sheet resolves to cancelled', async () => {
  expect(
    await createService({ success: false }).service.shareFile(CSV_FILE),
  ).toBe('cancelled');
});

test('a failed write rejects without opening the share sheet', async () => {
  const { fileSystem, service, share } = createService();
  fileSystem.writeFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(service.shareFile(CSV_FILE)).rejects.toThrow('ENOSPC');
  expect(share.open).not.toHaveBeenCalled();
});

test.each([
  [true, [['/cache/exports']]],
  [false, []],
])(
  'clearing with directoryExists %p unlinks %j',
  async (directoryExists, expectedCalls) => {
    const { fileSystem, service } = createService({ directoryExists });

    await service.clearExportedFiles();

    expect(fileSystem.unlink.mock.calls).toEqual(expectedCalls);
  },
);
