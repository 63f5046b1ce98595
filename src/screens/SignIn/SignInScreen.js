import { useState } from 'react';

import { getServerTime } from '../../api/serverClock';
import CodeStep from './CodeStep';
import PhoneStep from './PhoneStep';
import { useSendCode } from './useSendCode';

/** Asks for the phone number, then for the code sent to it. */
export default function SignInScreen() {
  const [step, setStep] = useState('phone');
  const [sentCode, setSentCode] = useState(null);
  const { sendCode, isSending, errorMessage } = useSendCode((newSentCode) => {
    setSentCode(newSentCode);
    setStep('code');
  });

  function submitPhone(phoneE164) {
    // The server would refuse a second code this early, and the first one is still valid.
    const hasRecentCode = sentCode?.phoneE164 === phoneE164 && getServerTime() < sentCode.resendAt;
    if (hasRecentCode) setStep('code');
    else sendCode(phoneE164);
  }

  if (step === 'code') {
    return <CodeStep sentCode={sentCode} onResent={setSentCode} onBack={() => setStep('phone')} />;
  }
  return (
    <PhoneStep
      submittedPhoneE164={sentCode?.phoneE164}
      isSending={isSending}
      errorMessage={errorMessage}
      onSubmit={submitPhone}
    />
  );
}
