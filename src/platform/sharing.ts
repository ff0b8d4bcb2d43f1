// The only ways that data enters or leaves the app: the system share sheet and file picker.

import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { PickedFile } from '@/state/services';

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export async function shareJsonFile(fileName: string, text: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export async function pickFile(): Promise<PickedFile | null> {
  // No MIME filter: chat and cloud apps often label a JSON file as binary or plain text.
  const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
  return file && { byteCount: file.size, readText: () => file.text() };
}
