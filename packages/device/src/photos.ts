import type { Crop, Size } from "@lambkin/domain";

/** A picture in a temporary file, measured upright. */
export interface Picture extends Size {
  uri: string;
}

export interface Photos {
  /** Asks the first time, and after that gives the answer in the device's settings. */
  mayUseLibrary(): Promise<boolean>;
  /** Resolves to the picture's address, or to nothing where the person backs out. */
  pick(): Promise<string | undefined>;
  /** Resolves to nothing where the file is no picture. */
  measure(uri: string): Promise<Picture | undefined>;
  /** The JPEG to upload, drawn from the pixels alone. */
  finish(picture: Picture, crop: Crop): Promise<Uint8Array>;
  /** Deletes the temporary file from the camera or the picker, which may hold a location. */
  discardFile(uri: string): void;
}
