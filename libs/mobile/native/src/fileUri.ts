const FILE_SCHEME = 'file://';

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) throw new Error(`uri ${uri} is not a file URI`);
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
