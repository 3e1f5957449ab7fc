import { useState } from 'react';
import { ConfirmStep } from './ConfirmStep';
import { RequestStep } from './RequestStep';

/** The route's `code` is undefined in the first step, and empty while the user has yet to type it. */
export function ResetPasswordScreen({ navigation, route }) {
  const { code, email } = route.params ?? {};
  const [recipient, setRecipient] = useState(null);

  function showConfirmStep(sentToEmail) {
    setRecipient(sentToEmail);
    navigation.setParams({ code: '' });
  }

  return code === undefined ? (
    <RequestStep initialEmail={recipient ?? email ?? ''} onContinue={showConfirmStep} />
  ) : (
    <ConfirmStep
      key={code}
      initialCode={code}
      recipient={recipient}
      onRequestNewCode={() => navigation.setParams({ code: undefined })}
    />
  );
}
