import { nanoid } from '@reduxjs/toolkit';
import { getDocumentAsync } from 'expo-document-picker';
import { File as DeviceFile, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** A file that is ready to be sent. */
export interface Upload {
  /** Tells it from an earlier file of the same name. */
  id: string;
  name: string;
  size: number;
  /** For `FormData.append`. */
  part: Blob;
}

function inBrowser(name: string, content: BlobPart): Upload {
  const part = new File([content], name);
  return { id: nanoid(), name, size: part.size, part };
}

function onDevice(name: string, uri: string, size: number): Upload {
  // React Native's FormData takes a file by its address, which the DOM's types do not know.
  const part = { uri, name, type: 'application/octet-stream' } as unknown as Blob;
  return { id: nanoid(), name, size, part };
}

/** Null if the user backs out of the system's picker. */
export async function pickUpload(types: string[]): Promise<Upload | null> {
  const picked = (await getDocumentAsync({ type: types, base64: false })).assets?.[0];
  if (!picked) return null;
  const { name, file, uri, size = 0 } = picked;
  // A browser refuses to send a file that was saved again after it was picked, so its bytes are copied now.
  return file ? inBrowser(name, await file.arrayBuffer()) : onDevice(name, uri, size);
}

export function textUpload(name: string, text: string): Upload {
  if (Platform.OS === 'web') return inBrowser(name, text);
  const file = new DeviceFile(Paths.cache, 'upload.txt');
  file.write(text);
  return onDevice(name, file.uri, file.size);
}
