import { LIMITS } from '../limits';
import { parseArchiveLayout } from './archiveLayout';

const buildEntry = (path, overrides = {}) => ({
  path,
  size: 10,
  isDirectory: false,
  isEncrypted: false,
  ...overrides,
});
const JSON_ENTRY = buildEntry('backup.json');

function expectRefusal(entries, code) {
  expect(() => parseArchiveLayout(entries)).toThrow(
    expect.objectContaining({ code }),
  );
}

test.each([
  '../a.jpg',
  'a/../../b.jpg',
  '..\\a.jpg',
  '/etc/a.jpg',
  'C:\\a.jpg',
  'a\0.jpg',
  'backup.json',
  'backup.json/a.jpg',
])('refuses the entry %j', path =>
  expectRefusal([JSON_ENTRY, buildEntry(path)], 'unsafeFileNames'),
);

test('refuses an encrypted entry', () => {
  expectRefusal(
    [buildEntry('backup.json', { isEncrypted: true })],
    'encrypted',
  );
});

test('refuses an archive of several backups', () => {
  expectRefusal(
    [buildEntry('a/backup.json'), buildEntry('b/backup.json')],
    'notABackup',
  );
});

test('accepts JSON up to the size limit', () => {
  const size = LIMITS.backupJsonBytes;

  expect(
    parseArchiveLayout([buildEntry('backup.json', { size })]).jsonSize,
  ).toBe(size);
  expectRefusal([buildEntry('backup.json', { size: size + 1 })], 'overLimit');
});

test('refuses an excessive number of entries', () => {
  const entries = Array.from({ length: LIMITS.photoCount * 3 }, (_, index) =>
    buildEntry(`${index}.jpg`),
  );

  expectRefusal([JSON_ENTRY, ...entries], 'overLimit');
});

test('treats an empty file as absent', () => {
  const layout = parseArchiveLayout([
    JSON_ENTRY,
    buildEntry('a.jpg', { size: 0 }),
  ]);

  expect(layout.fileSizes.has('a.jpg')).toBe(false);
});
