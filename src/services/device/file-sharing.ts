interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FileSharingService {
  shareFile(file: SharedFile): Promise<void>;
}
