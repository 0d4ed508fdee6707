export interface SharedDocument {
  /** With its extension, and made by `safeFileName` if it holds a user's text. */
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface SharedFile {
  /** The kept file's own name. */
  name: string;
  /** The name that the receiver sees. */
  fileName: string;
}

/** Kept files live in one flat folder and go by name, since its path can change between launches. */
export interface FilesPort {
  /** Writes the document and opens the share sheet. Cancelling the sheet is no error. */
  shareDocument(document: SharedDocument): Promise<void>;
  /** Opens one share sheet for all of these. */
  shareKept(files: SharedFile[]): Promise<void>;
  /** Moves a temporary file into the folder. */
  keep(temporaryPath: string, name: string): Promise<void>;
  /** Copies a kept file, for a temporary file's path. */
  duplicate(name: string): Promise<string>;
  /** Deletes a temporary file, if it is still there. Never rejects. */
  discard(temporaryPath: string): Promise<void>;
  writeText(name: string, text: string): Promise<void>;
  readText(name: string): Promise<string>;
  /** An address for `Image` and the media port. Rejects if there is no such file. */
  uriOf(name: string): Promise<string>;
  list(): Promise<string[]>;
  /** A file that is already gone is no error. */
  remove(name: string): Promise<void>;
}
