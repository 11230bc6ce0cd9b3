export interface PickedFile {
  uri: string;
  name: string;
  type: string;
}

/** React Native's FormData reads the file from its address as it sends. */
export function toFilePart(file: PickedFile): Promise<Blob> {
  return Promise.resolve(file as unknown as Blob);
}
