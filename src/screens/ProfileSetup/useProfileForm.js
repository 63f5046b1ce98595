import { zodResolver } from '@hookform/resolvers/zod';
import { useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { createCustomer, fetchCustomer } from '../../api/customers';
import { playErrorHaptic } from '../../components/haptics';
import { showErrorToast } from '../../components/ToastHost';
import { parseInviteLink } from '../../domain/inviteLink';
import { useNameSchema } from '../../hooks/useNameSchema';
import { formatError } from '../../i18n/format';
import { setCustomer } from '../../stores/sessionStore';

/** @import { Control } from 'react-hook-form' */

const REFERRAL_ERROR_CODES = ['unknown_referral_code', 'own_referral_code'];

/**
 * The sign-up form. An invite link that opened the app fills in the referral code.
 * @returns {{ control: Control, isSubmitting: boolean, submitForm: () => Promise<void> }}
 */
export function useProfileForm() {
  const { t } = useTranslation();
  const schema = z.object({
    name: useNameSchema(),
    cityId: z.string(t('profileSetup.cityRequired')),
    referralCode: z.string().check(z.trim()),
  });
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', cityId: null, referralCode: '' },
  });
  const linkedReferralCode = parseInviteLink(useLinkingURL());

  useEffect(() => {
    if (linkedReferralCode) setValue('referralCode', linkedReferralCode);
  }, [linkedReferralCode, setValue]);

  async function saveProfile({ name, cityId, referralCode }) {
    try {
      setCustomer(await ensureCustomer({ name, cityId, referralCode: referralCode || undefined }));
    } catch (error) {
      if (REFERRAL_ERROR_CODES.includes(error.code)) {
        playErrorHaptic();
        setError('referralCode', { message: formatError(error) }, { shouldFocus: true });
      } else {
        showErrorToast(error);
      }
    }
  }

  return {
    control,
    isSubmitting: formState.isSubmitting,
    submitForm: handleSubmit(saveProfile, playErrorHaptic),
  };
}

async function ensureCustomer(profile) {
  try {
    return await createCustomer(profile);
  } catch (error) {
    // An earlier attempt created the profile, and its response was lost.
    if (error.code === 'customer_exists') return fetchCustomer();
    throw error;
  }
}
