import { download, type Download } from '@/api/downloads';
import { useIsOffline } from '@/store/connection';
import { SaveFileButton, type SaveFileLook } from './SaveFileButton';

/** Fetches a CSV or PDF from the API: a download in a browser, the share sheet on a phone. */
export function ExportButton({ url, params, fileName, disabled, ...button }: Download & Partial<SaveFileLook>) {
  const offline = useIsOffline();
  return (
    <SaveFileButton
      label="Export CSV"
      {...button}
      disabled={disabled || offline}
      save={() => download({ url, params, fileName })}
    />
  );
}
