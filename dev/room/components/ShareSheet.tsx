import { useState } from 'react';
import type { CsvFile } from '../../../src/device/device';
import type { RoomPhone } from '../room-phone';
import { useObservable } from './useObservable';

export function ShareSheet({ phone }: { phone: RoomPhone }) {
  const file = useObservable(phone.sharedFiles).at(-1);
  const [dismissedFile, setDismissedFile] = useState<CsvFile>();
  if (!file || file === dismissedFile) {
    return null;
  }
  const fileUrl = `data:text/csv;charset=utf-8,${encodeURIComponent(file.content)}`;

  return (
    <div className="share-sheet" role="dialog" aria-label="Share sheet">
      <b>{file.fileName}</b>
      <pre>{file.content}</pre>
      <a href={fileUrl} download={file.fileName}>
        Download
      </a>
      <button onClick={() => setDismissedFile(file)}>Close</button>
    </div>
  );
}
