// Replaces react-native-fs with Node's file system, in a temporary directory.
// Writes are synchronous, so they complete under fake timers.
// Import this before the adapter.
import fs from 'node:fs';
import os from 'node:os';

const rootDirectory = fs.mkdtempSync(`${os.tmpdir()}/tributary-`);

export const mockFileSystem = {
  CachesDirectoryPath: `${rootDirectory}/caches`,
  DocumentDirectoryPath: `${rootDirectory}/documents`,
  exists: async path => fs.existsSync(path),
  mkdir: async path => fs.mkdirSync(path, { recursive: true }),
  readDir: async path =>
    fs.readdirSync(path).map(name => ({ name, path: `${path}/${name}` })),
  readFile: fs.promises.readFile,
  unlink: async path => fs.rmSync(path, { recursive: true }),
  writeFile: jest.fn(async (...args) => fs.writeFileSync(...args)),
};

jest.mock('@dr.pogodin/react-native-fs', () => mockFileSystem);

export function listFileNames() {
  return fs
    .readdirSync(rootDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}

beforeEach(async () => {
  await mockFileSystem.mkdir(mockFileSystem.CachesDirectoryPath);
  await mockFileSystem.mkdir(mockFileSystem.DocumentDirectoryPath);
});

afterEach(() => mockFileSystem.unlink(rootDirectory));
