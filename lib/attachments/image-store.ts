/** Images on the device, addressed by name. A URI is valid only for the current launch and must not be persisted. */
export interface ImageStore {
  writeBase64(name: string, base64: string): Promise<void>;
  writeBytes(name: string, bytes: ArrayBuffer): Promise<void>;
  readBytes(name: string): Promise<ArrayBuffer | undefined>;
  findUri(name: string): Promise<string | undefined>;
  listNames(): Promise<string[]>;
  deleteImage(name: string): Promise<void>;
  deleteAllImages(): Promise<void>;
}
