export interface SharedDocument {
  /** With its extension. */
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface FilesPort {
  /** Writes the document and opens the share sheet. Cancelling the sheet is no error. */
  shareDocument(document: SharedDocument): Promise<void>;
}
