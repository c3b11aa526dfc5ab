import { Directory, File, Paths } from 'expo-file-system';

// expo-image-picker copies each chosen image into this cache subdirectory.
const IMAGE_CACHE_DIRECTORY = 'ImagePicker';

function deleteEntryIfExists(entry) {
  if (entry.exists) entry.delete();
}

export const files = {
  async readText(fileName) {
    const file = new File(Paths.document, fileName);
    return file.exists ? file.text() : null;
  },
  hasFile: async (fileName) => new File(Paths.document, fileName).exists,
  writeText: async (fileName, text) => new File(Paths.document, fileName).write(text),
  removeFile: async (fileName) => deleteEntryIfExists(new File(Paths.document, fileName)),
  clearImageCache: async () =>
    deleteEntryIfExists(new Directory(Paths.cache, IMAGE_CACHE_DIRECTORY)),
};
