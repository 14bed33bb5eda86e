/** What a phone keeps across restarts, and the fakes of the native modules that reach it. */
export const keychain = new Map();
export const files = new Map();
export const sockets = [];

function joinPath(parts) {
  return parts.map((part) => part.uri ?? part).join('/');
}

class Directory {
  constructor(...parts) {
    this.uri = joinPath(parts);
  }
  listUris() {
    return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.listUris().length > 0;
  }
  delete() {
    for (const uri of this.listUris()) files.delete(uri);
  }
}

/** Like expo-file-system's File, it throws when a missing file is read or deleted. */
class File {
  constructor(...parts) {
    this.uri = joinPath(parts);
  }
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return this.textSync().length;
  }
  create() {
    files.set(this.uri, '');
  }
  write(content) {
    files.set(this.uri, content);
  }
  textSync() {
    if (!this.exists) throw new Error(`File ${this.uri} does not exist.`);
    return files.get(this.uri);
  }
  async arrayBuffer() {
    return Uint8Array.from(this.textSync(), (character) => character.charCodeAt(0)).buffer;
  }
  delete() {
    this.textSync();
    files.delete(this.uri);
  }
}

export const fileSystemModule = {
  File,
  Directory,
  Paths: { cache: 'file:///cache', document: 'file:///document' },
};

export const secureStoreModule = {
  getItem: (key) => keychain.get(key) ?? null,
  setItem: (key, value) => void keychain.set(key, value),
  deleteItemAsync: async (key) => void keychain.delete(key),
};

export const socketModule = {
  io: () => {
    const socket = { listeners: {}, isClosed: false };
    sockets.push(socket);
    return Object.assign(socket, {
      on: (name, listener) => (socket.listeners[name] = listener),
      off: () => socket,
      connect: () => Object.assign(socket, { isClosed: false }),
      disconnect: () => Object.assign(socket, { isClosed: true }),
    });
  },
};
