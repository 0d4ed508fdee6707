/** react-native-blob-util's file system, as strict as its native halves. Folders hold null. */
const disk = new Map();

const parentOf = path => path.slice(0, path.lastIndexOf('/'));
const need = path => {
  if (!disk.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return disk.get(path);
};
const put = (path, bytes) => {
  need(parentOf(path));
  disk.set(path, bytes);
};
const inside = folder =>
  [...disk.keys()].filter(path => parentOf(path) === folder);

const fs = {
  dirs: {DocumentDir: '/documents', CacheDir: '/cache'},
  exists: async path => disk.has(path),
  isDir: async path => disk.get(path) === null,
  mkdir: async path => {
    if (disk.has(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
    put(path, null);
  },
  ls: async folder => {
    need(folder);
    return inside(folder).map(path => path.slice(folder.length + 1));
  },
  unlink: async path => {
    need(path);
    [path, ...inside(path)].forEach(each => disk.delete(each));
  },
  cp: async (from, to) => put(to, need(from)),
  mv: async (from, to) => {
    put(to, need(from));
    disk.delete(from);
  },
  writeFile: async (path, data, encoding) =>
    put(
      path,
      encoding === 'ascii' ? Buffer.from(data) : Buffer.from(data, encoding),
    ),
  readFile: async (path, encoding) => need(path).toString(encoding),
};

const reset = () => {
  disk.clear();
  disk.set('/documents', null).set('/cache', null);
};

module.exports = {__esModule: true, default: {fs}, disk, reset};
