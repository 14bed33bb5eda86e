import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { SizeLimit } from '../../contract/limits';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export type PickedFile = { name: string; content: ArrayBuffer };

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Hands a file to the user: as a download in a browser, and through the share sheet on a phone. */
export async function saveFile(
  baseName: string,
  extension: keyof typeof FILE_TYPES,
  content: ArrayBuffer,
): Promise<void> {
  const fileName = `${baseName.replace(/[\\/:*?"<>|#%]/g, '-')}.${extension}`;

  if (Platform.OS === 'web') {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: FILE_TYPES[extension].mimeType }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
    return;
  }

  // The receiving app may read the file after the share sheet closes, so it stays until sign-out.
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, FILE_TYPES[extension]);
}

export function deleteExportedFiles(): void {
  if (Platform.OS !== 'web' && getExportDirectory().exists) getExportDirectory().delete();
}

/** Opens the system's file picker. Resolves with null if the user cancels. */
export async function pickFile(
  mimeTypes: string[],
  sizeLimit: SizeLimit,
): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
  if (!asset) return null;

  // A browser supplies its own File; a phone supplies the URI of a copy in the cache directory.
  const file = asset.file ?? new File(asset.uri);
  try {
    if (file.size > sizeLimit.bytes)
      throw new Error(`That file is too big. The limit is ${sizeLimit.label}.`);
    return { name: asset.name, content: await file.arrayBuffer() };
  } finally {
    if ('delete' in file) file.delete();
  }
}
