interface StoredFile {
  id: string;
  name: string;
  bytes: Uint8Array;
  sequence: number;
  /** False for a file that listings do not show yet. */
  isIndexed: boolean;
}

/** One Google account's application data. */
export interface AppDataFolder {
  accountId: string;
  filesById: Map<string, StoredFile>;
  /** The latest change of each file, oldest first. */
  changes: { fileId: string; sequence: number }[];
  lastSequence: number;
  /** Change tokens up to this value are rejected. */
  expiredSequence: number;
  /** While true, new files are missing from listings. */
  isListingDelayed: boolean;
}

export function createAppDataFolder(accountId: string): AppDataFolder {
  return {
    accountId,
    filesById: new Map(),
    changes: [],
    lastSequence: 0,
    expiredSequence: -1,
    isListingDelayed: false,
  };
}

function recordChange(folder: AppDataFolder, fileId: string): void {
  folder.lastSequence += 1;
  folder.changes = folder.changes.filter((change) => change.fileId !== fileId);
  folder.changes.push({ fileId, sequence: folder.lastSequence });
}

export function addFile(folder: AppDataFolder, name: string, bytes: Uint8Array): string {
  const sequence = folder.lastSequence + 1;
  const id = `${folder.accountId}-file-${sequence}`;
  folder.filesById.set(id, { id, name, bytes, sequence, isIndexed: !folder.isListingDelayed });
  recordChange(folder, id);
  return id;
}

export function removeFile(folder: AppDataFolder, fileId: string): void {
  folder.filesById.delete(fileId);
  recordChange(folder, fileId);
}

/** Returns the JSON resource of a file, or undefined if it does not exist. */
export function getFileResource(folder: AppDataFolder, fileId: string): object | undefined {
  const file = folder.filesById.get(fileId);
  return file && { id: file.id, name: file.name, size: String(file.bytes.length) };
}
