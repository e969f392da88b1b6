import { Directory, Paths } from 'expo-file-system';

/** Creates the directory on every call, because the system may clear the cache at any time. */
export function openCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}

export function removeCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}
