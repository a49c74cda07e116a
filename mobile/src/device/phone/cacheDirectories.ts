import { Directory, Paths } from "expo-file-system";

/** `names` are the path within the app's cache directory. */
export function deleteCacheDirectory(...names: string[]): void {
  const directory = new Directory(Paths.cache, ...names);
  if (directory.exists) directory.delete();
}
