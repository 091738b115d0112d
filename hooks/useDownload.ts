import { useState } from 'react';
import { download, type DownloadProgress, type DownloadRequest } from '@/services/downloads';
import { useServices } from './useServices';
import { useToken } from './useSession';
import { useToast } from './useToast';

interface Downloader {
  start: (request: DownloadRequest) => Promise<void>;
  /** The download under way, with a status such as "Downloading… 40%". */
  active: { url: string; status: string } | null;
}

function describe({ bytes, totalBytes }: DownloadProgress): string {
  if (totalBytes) return `${Math.min(100, Math.round((bytes / totalBytes) * 100))}%`;
  return bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} kB` : `${(bytes / 1e6).toFixed(1)} MB`;
}

/** A failure is shown as a toast, unless `onFailure` takes it. */
export function useDownload(onFailure?: (error: unknown) => void): Downloader {
  const services = useServices();
  const token = useToken();
  const toast = useToast();
  const [active, setActive] = useState<Downloader['active']>(null);

  const start = async (request: DownloadRequest): Promise<void> => {
    const report = (status: string): void => setActive({ url: request.url, status });
    report('Preparing the file…');
    try {
      await download(services, token, request, (progress) => report(`Downloading… ${describe(progress)}`));
    } catch (error) {
      (onFailure ?? toast.error)(error);
    } finally {
      setActive(null);
    }
  };
  return { start, active };
}
