export interface SharedFile {
  name: string;
  contentType: string;
  contents: string | Uint8Array;
}

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

export interface Files {
  /** Opens the share sheet on a phone, and downloads in a browser. */
  share(file: SharedFile): Promise<void>;
  /** The same for a file on the server that is too large for memory. Resolves to false where it didn't arrive whole. */
  shareFrom(
    source: { uri: string; headers: Record<string, string> },
    file: Omit<SharedFile, "contents">,
  ): Promise<boolean>;
  /** Resolves to nothing where the person backs out. */
  pick(): Promise<PickedFile | undefined>;
}
