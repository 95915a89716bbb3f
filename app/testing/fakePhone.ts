/** The state behind the stand-ins for native modules, which tests read and change. */
export const phone = {
  files: new Map<string, Buffer>(),
  keychain: new Map<string, string>(),
  isConnected: true,
  allowsCamera: true,
  allowsNotifications: true,
  networkListeners: new Set<(state: object) => void>(),
  tapListeners: new Set<(response: object) => void>(),
  setConnected(isConnected: boolean) {
    phone.isConnected = isConnected;
    phone.networkListeners.forEach((listener) => listener({ isConnected }));
  },
};

export const CACHE_FOLDER = 'file:///cache';
/** A one-pixel GIF. */
export const PICTURE = Buffer.from('R0lGODlhAQABAIAAAP///wAAACH5BAAAAAAALAAAAAABAAEAAAICRAEAOw==', 'base64');

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

class File extends Entry {
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  delete() {
    phone.files.delete(this.uri);
  }
  async move(target: File) {
    phone.files.set(target.uri, phone.files.get(this.uri)!);
    this.delete();
  }
}

class Directory extends Entry {
  exists = true;
  create() {}
  list() {
    return [...phone.files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }
}

export const fileSystem = { File, Directory, Paths: { document: 'file:///documents' } };

export const secureStore = {
  getItemAsync: async (key) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};

export const netInfo = {
  configure: jest.fn(),
  addEventListener(listener) {
    phone.networkListeners.add(listener);
    listener({ isConnected: phone.isConnected });
    return () => phone.networkListeners.delete(listener);
  },
};

export const notifications = {
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => {},
  requestPermissionsAsync: async () => ({ granted: phone.allowsNotifications }),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener(listener) {
    phone.tapListeners.add(listener);
    return { remove: () => phone.tapListeners.delete(listener) };
  },
};

const pick = async () => ({ assets: [{ uri: `${CACHE_FOLDER}/picked.heic`, mimeType: 'image/heic' }] });
export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: phone.allowsCamera }),
  launchCameraAsync: pick,
  launchImageLibraryAsync: pick,
};

async function saveAsync() {
  const uri = `${CACHE_FOLDER}/shrunk-${phone.files.size}`;
  phone.files.set(uri, PICTURE);
  return { uri };
}
export const imageManipulator = {
  SaveFormat: {},
  ImageManipulator: {
    manipulate: jest.fn(() => ({ release() {}, renderAsync: async () => ({ saveAsync, release() {} }) })),
  },
};
