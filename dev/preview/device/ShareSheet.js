import { useEffect, useState } from 'react';
import { SystemSheet } from './SystemSheet';

const EXCERPT_BYTE_COUNT = 4000;

/** Shows `file` and offers it as a download. `onClose` receives whether it was downloaded. */
export function ShareSheet({ file, onClose }) {
  const [url] = useState(() => URL.createObjectURL(file));
  const [excerpt, setExcerpt] = useState('');

  useEffect(() => {
    file.slice(0, EXCERPT_BYTE_COUNT).text().then(setExcerpt);
  }, [file]);

  return (
    <SystemSheet title="Share sheet" onClose={() => onClose(false)}>
      <p>
        {file.name} · {Math.ceil(file.size / 1000)} kB
      </p>
      {file.type === 'application/pdf' ? (
        <iframe className="file-content" title={file.name} src={`${url}#toolbar=0&view=FitH`} />
      ) : (
        <pre className="file-content">{excerpt}</pre>
      )}
      <a className="download" href={url} download={file.name} onClick={() => onClose(true)}>
        Download
      </a>
    </SystemSheet>
  );
}
