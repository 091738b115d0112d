import type { AppServices } from '@/services/appServices';

/** A camera that always gives a photo, and a place to keep it. */
export function memoryPhotos(): Pick<AppServices, 'photoFiles' | 'photoPicker'> {
  const uris = new Map<string, string>();
  return {
    photoFiles: {
      keep: async (id, uri) => void uris.set(id, uri),
      uriOf: async (id) => uris.get(id) ?? null,
      formPartOf: async (id) => (uris.has(id) ? new Blob([id]) : null),
      remove: async (id) => void uris.delete(id),
    },
    photoPicker: {
      mayUseCamera: async () => true,
      take: async () => ['file:///camera.jpg'],
      choose: async () => ['file:///library.jpg'],
      recover: async () => [],
      shrink: async (uri) => uri,
    },
  };
}
