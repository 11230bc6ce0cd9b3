export async function toFilePart({ uri }: { uri: string }): Promise<Blob> {
  return (await fetch(uri)).blob();
}
