import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { verifySignInCode } from '../../api/auth';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import FormScreen from '../../components/FormScreen';
import { playErrorHaptic } from '../../components/haptics';
import IconCircle from '../../components/IconCircle';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { showToast } from '../../components/ToastHost';
import { formatPhone } from '../../domain/phoneNumber';
import { formatError } from '../../i18n/format';
import { startSession } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import CodeField, { CODE_LENGTH } from './CodeField';
import ResendButton from './ResendButton';
import { useSendCode } from './useSendCode';

/** @import { SentCode } from './useSendCode' */

const REJECTION_ERROR_CODES = ['invalid_code', 'expired_code', 'too_many_attempts'];

/**
 * Takes the code from the SMS and submits it on the last digit. The button repeats a request that
 * failed for a reason other than the code.
 * @param {{ sentCode: SentCode, onResent: (sentCode: SentCode) => void, onBack: () => void }} props
 */
export default function CodeStep({ sentCode: { phoneE164, resendAt }, onResent, onBack }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (enteredCode) => verifySignInCode({ phoneE164, code: enteredCode }),
    onSuccess: ({ token }) => startSession(token),
    onError: playErrorHaptic,
  });
  const isCodeRejected = REJECTION_ERROR_CODES.includes(verification.error?.code);
  const resend = useSendCode((sentCode) => {
    changeCode('');
    onResent(sentCode);
    showToast({ message: t('signIn.code.resent') });
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  function changeCode(nextCode) {
    if (verification.isPending) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
    else verification.reset();
  }

  return (
    <FormScreen
      title={t('signIn.code.screenTitle')}
      onBack={onBack}
      footer={
        <Button
          title={t('signIn.code.submit')}
          disabled={code.length < CODE_LENGTH || isCodeRejected}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <View style={styles.introduction}>
        <IconCircle name="chatbubble-ellipses-outline" tone="success" size={64} />
        <Text variant="title" align="center" role="heading" style={styles.title}>
          {t('signIn.code.title')}
        </Text>
        <Text variant="callout" color="textSecondary" align="center">
          {t('signIn.code.sentTo')}
        </Text>
        <Text variant="headline">{formatPhone(phoneE164)}</Text>
      </View>
      <CodeField value={code} onChange={changeCode} isInvalid={isCodeRejected} />
      {verification.isError && (
        <FieldError message={formatError(verification.error)} variant="callout" align="center" />
      )}
      {resend.errorMessage && <Notice tone="danger" message={resend.errorMessage} />}
      <ResendButton
        key={resendAt.getTime()}
        resendAt={resendAt}
        isSending={resend.isSending}
        onPress={() => resend.sendCode(phoneE164)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  title: { marginTop: spacing.sm },
});
