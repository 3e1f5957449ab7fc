import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { ConfirmStep } from './ConfirmStep';
import { DownloadStep } from './DownloadStep';

function JoinSteps({ linkCode }) {
  const [invite, setInvite] = useState(null);
  const [hasJoined, setHasJoined] = useState(false);

  if (invite === null) return <CodeStep linkCode={linkCode} onPreviewed={setInvite} />;
  if (!hasJoined) return <ConfirmStep invite={invite} onJoined={() => setHasJoined(true)} />;
  return <DownloadStep invite={invite} />;
}

/** Each link that arrives while the screen is open, the same link included, starts the steps again. */
export function JoinFarmScreen({ route: { params } }) {
  const [link, setLink] = useState({ params, index: 0 });
  if (link.params !== params) setLink({ params, index: link.index + 1 });
  return <JoinSteps key={link.index} linkCode={link.params?.code} />;
}
