import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { UPLOAD_LIMITS } from '@vena/core/uploads';

import type { PickedFile } from './filePart';

const DOCUMENT_TYPES = [
  'application/pdf',
  'image/*',
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
];
/** Decimal points survive at this size; much smaller and they are lost. */
const LONGEST_SIDE = 2800;

export async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: DOCUMENT_TYPES,
    multiple: true,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    name,
    type: mimeType ?? 'application/octet-stream',
  }));
}

export async function shrinkPhoto({
  uri,
  width,
  height,
  mimeType,
}: {
  uri: string;
  width: number;
  height: number;
  mimeType?: string;
}): Promise<PickedFile> {
  if (Math.max(width, height) <= LONGEST_SIDE)
    return { uri, name: 'page', type: mimeType ?? 'image/jpeg' };
  const size = width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
  const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  return { uri: saved.uri, name: 'page', type: 'image/jpeg' };
}

export async function pickPhotos(): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: UPLOAD_LIMITS.pages,
  });
  const pages: PickedFile[] = [];
  // One at a time, since a decoded photo takes some 50 MB.
  for (const asset of assets ?? []) pages.push(await shrinkPhoto(asset));
  return pages;
}
