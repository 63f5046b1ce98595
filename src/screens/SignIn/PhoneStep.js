import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import Button from '../../components/Button';
import FormTextField from '../../components/FormTextField';
import { playErrorHaptic } from '../../components/haptics';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import OnboardingLayout from '../../components/OnboardingLayout';
import { formatPhone, formatPhoneInput, parsePhoneInput } from '../../domain/phoneNumber';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSessionStore } from '../../stores/sessionStore';
import ConsentField from './ConsentField';

function createPhoneSchema(t) {
  return z.object({
    phone: z.pipe(z.transform(parsePhoneInput), z.string(t('common.invalidPhone'))),
    hasConsent: z.literal(true, t('signIn.consent.required')),
  });
}

/**
 * `submittedPhoneE164` restores the form when the customer returns from the code.
 * @param {{
 *   submittedPhoneE164?: string,
 *   isSending: boolean,
 *   errorMessage: string | null,
 *   onSubmit: (phoneE164: string) => void,
 * }} props
 */
export default function PhoneStep({ submittedPhoneE164, isSending, errorMessage, onSubmit }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPhoneSchema(t)),
    defaultValues: {
      phone: formatPhone(submittedPhoneE164 ?? '+7'),
      hasConsent: submittedPhoneE164 !== undefined,
    },
  });
  const submitForm = handleSubmit(({ phone }) => onSubmit(phone), playErrorHaptic);

  return (
    <OnboardingLayout
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}
      footer={
        <>
          <ConsentField control={control} name="hasConsent" />
          <Button title={t('signIn.getCode')} isLoading={isSending} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="phone"
        label={t('signIn.phoneLabel')}
        formatText={formatPhoneInput}
        onSubmitEditing={submitForm}
        inputMode="tel"
        autoComplete="tel"
      />
      <StatusNotice errorMessage={errorMessage} />
    </OnboardingLayout>
  );
}

function StatusNotice({ errorMessage }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSessionExpired = useSessionStore((session) => session.isSessionExpired);

  if (!isOnline) return <OfflineBanner message={t('offline.title')} />;
  if (errorMessage) return <Notice tone="danger" message={errorMessage} />;
  if (isSessionExpired) {
    return <Notice tone="info" icon="lock-closed-outline" message={t('errors.unauthorized')} />;
  }
  return null;
}
