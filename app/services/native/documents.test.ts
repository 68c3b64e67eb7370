import { Platform, TurboModuleRegistry } from 'react-native';

// The library's own JavaScript runs here, over a mocked native module.
const nativePicker = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocument: jest.fn(),
  writeDocuments: jest.fn(),
};
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativePicker);
const { documents } = jest.requireActual('./documents');

/** iOS rejects with a plain object. */
const CANCELLATION = Object.assign(Platform.OS === 'ios' ? {} : new Error(), {
  code: 'OPERATION_CANCELED',
});

beforeEach(() => {
  Object.values(nativePicker).forEach(method => method.mockReset());
});

describe('selectDocument', () => {
  beforeEach(() => {
    nativePicker.pick.mockResolvedValue([
      { uri: 'content://downloads/7', name: '../Stock.csv', type: 'text/csv' },
    ]);
    nativePicker.keepLocalCopy.mockImplementation(
      async ({ destination, files }) => [
        {
          status: 'success',
          localUri: `file:///${destination}/a%20b/${files[0].fileName}`,
        },
      ],
    );
  });

  test('returns a decoded cache copy whose path omits the original name', async () => {
    expect(await documents.selectDocument('spreadsheet')).toEqual({
      path: '/cachesDirectory/a b/document',
      directory: '/cachesDirectory/a b',
      name: '../Stock.csv',
    });
  });

  test.each([
    ['backup', ['public.zip-archive']],
    [
      'spreadsheet',
      [
        'public.text',
        'org.openxmlformats.spreadsheetml.sheet',
        'com.microsoft.excel.xls',
      ],
    ],
  ])('filters a %s by type on iOS only', async (kind, iosTypes) => {
    await documents.selectDocument(kind);

    expect(nativePicker.pick).toHaveBeenCalledWith(
      expect.objectContaining({
        mode: 'import',
        type: Platform.select({ ios: iosTypes, android: ['*/*'] }),
      }),
    );
  });

  test.each([
    ['the user cancels', CANCELLATION],
    ['the picker is already open', { code: 'ASYNC_OP_IN_PROGRESS' }],
  ])('resolves to undefined when %s', async (_, error) => {
    nativePicker.pick.mockRejectedValue(error);

    expect(await documents.selectDocument('backup')).toBeUndefined();
  });

  test('rejects when the picker fails', async () => {
    const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
    nativePicker.pick.mockRejectedValue(error);

    await expect(documents.selectDocument('backup')).rejects.toBe(error);
  });

  test('rejects a failed copy, which the library resolves', async () => {
    nativePicker.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'ENOSPC' },
    ]);

    await expect(documents.selectDocument('backup')).rejects.toThrow('ENOSPC');
  });
});

describe('saveDocument', () => {
  const file = { path: '/cache/Backup.zip', mimeType: 'application/zip' };
  const openSaveDialog = Platform.select({
    ios: nativePicker.writeDocuments,
    android: nativePicker.saveDocument,
  });

  test('saves a copy under the name of the file', async () => {
    nativePicker.writeDocuments.mockResolvedValue([{ error: null }]);

    expect(await documents.saveDocument(file)).toBe('saved');
    expect(openSaveDialog).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/Backup.zip'],
      fileName: 'Backup.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  test('reports a canceled dialog', async () => {
    openSaveDialog.mockRejectedValue(CANCELLATION);

    expect(await documents.saveDocument(file)).toBe('canceled');
  });

  test('rejects a failed write, which the library resolves', async () => {
    nativePicker.writeDocuments.mockResolvedValue([{ error: 'ENOSPC' }]);

    await expect(documents.saveDocument(file)).rejects.toThrow('ENOSPC');
  });
});
