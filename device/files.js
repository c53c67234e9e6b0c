import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_SUFFIX = '.partial';

// On Android, libraries keep their own files at the top of the document directory.
function openDirectory() {
  const directory = new Directory(Paths.document, 'swagat');
  directory.create({ idempotent: true });
  return directory;
}

/**
 * Text files with flat names, in storage that the system never clears. Each method uses
 * synchronous native calls, so that overlapping operations on one name cannot interleave.
 */
export const files = {
  async readText(name) {
    const file = new File(openDirectory(), name);
    return file.exists ? file.textSync() : null;
  },

  /** A native write is not atomic, so the text gets its final name only when it is complete. */
  async writeText(name, text) {
    const directory = openDirectory();
    const temporaryFile = new File(directory, name + TEMPORARY_SUFFIX);
    temporaryFile.write(text);
    temporaryFile.moveSync(new File(directory, name), { overwrite: true });
  },

  async remove(name) {
    for (const fileName of [name, name + TEMPORARY_SUFFIX]) {
      const file = new File(openDirectory(), fileName);
      if (file.exists) file.delete();
    }
  },

  async listNames() {
    const names = openDirectory()
      .list()
      .map((entry) => entry.name);
    return names.filter((name) => !name.endsWith(TEMPORARY_SUFFIX));
  },
};
