import { files } from '../../device/files';

const mockDisk = { contents: new Map(), isFull: false };

// Follows the native modules: a write is not atomic, and a missing file or a taken name throws.
jest.mock('expo-file-system', () => {
  class File {
    constructor(_directory, name) {
      this.name = name;
    }
    get exists() {
      return mockDisk.contents.has(this.name);
    }
    textSync() {
      if (!this.exists) throw new Error(`${this.name} does not exist`);
      return mockDisk.contents.get(this.name);
    }
    write(text) {
      mockDisk.contents.set(this.name, mockDisk.isFull ? text.slice(0, 1) : text);
      if (mockDisk.isFull) throw new Error('No space left on device');
    }
    delete() {
      if (!mockDisk.contents.delete(this.name)) throw new Error(`${this.name} does not exist`);
    }
    moveSync(destination, options) {
      if (destination.exists && !options?.overwrite) throw new Error('Destination exists');
      mockDisk.contents.set(destination.name, this.textSync());
      this.delete();
    }
  }
  class Directory {
    create() {}
    list() {
      return [...mockDisk.contents.keys()].map((name) => new File(this, name));
    }
  }
  return { File, Directory, Paths: {} };
});

async function failToWrite(name) {
  mockDisk.isFull = true;
  await expect(files.writeText(name, 'new')).rejects.toThrow('No space');
}

beforeEach(() => {
  Object.assign(mockDisk, { contents: new Map(), isFull: false });
});

test('a second write replaces the text', async () => {
  await files.writeText('snapshot', 'old');
  await files.writeText('snapshot', 'new');

  expect(await files.readText('snapshot')).toBe('new');
});

test('a missing file reads as null', async () => {
  expect(await files.readText('snapshot')).toBeNull();
});

test('an interrupted write keeps the old text', async () => {
  await files.writeText('snapshot', 'old');

  await failToWrite('snapshot');

  expect(await files.readText('snapshot')).toBe('old');
});

test('an interrupted write is not listed', async () => {
  await files.writeText('snapshot', 'old');

  await failToWrite('photo');

  expect(await files.listNames()).toEqual(['snapshot']);
});

test('remove also deletes the part that an interrupted write left', async () => {
  await failToWrite('photo');

  await files.remove('photo');

  expect(mockDisk.contents.size).toBe(0);
});
