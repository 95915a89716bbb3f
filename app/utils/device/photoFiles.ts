import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '@/types/device';

// The system may empty the cache folder, but not this one. Its path changes with app updates, so only names are stored.
const folder = new Directory(Paths.document, 'unsent-photos');
const SUFFIX = '.jpg';

function existing(name: string): File | null {
  const file = new File(folder, name + SUFFIX);
  return file.exists ? file : null;
}

export const photoFiles: PhotoFiles = {
  async keep(name, sourceUri) {
    folder.create({ idempotent: true });
    await new File(sourceUri).move(new File(folder, name + SUFFIX));
  },
  uri: async (name) => existing(name)?.uri ?? null,
  async form(name) {
    const file = existing(name);
    if (!file) return null;
    const form = new FormData();
    // React Native's XMLHttpRequest streams a part of this shape from disk.
    form.append('file', { uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob);
    return form;
  },
  remove: async (name) => existing(name)?.delete(),
  list: async () => (folder.exists ? folder.list().map((file) => file.name.slice(0, -SUFFIX.length)) : []),
};
