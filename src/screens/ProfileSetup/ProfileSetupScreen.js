import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import FormTextField from '../../components/FormTextField';
import NameField from '../../components/NameField';
import OfflineBanner from '../../components/OfflineBanner';
import OnboardingLayout from '../../components/OnboardingLayout';
import { useSignOut } from '../../hooks/useSignOut';
import CityField from './CityField';
import { useProfileForm } from './useProfileForm';

/** Creates the profile of a session that has none. */
export default function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { control, isSubmitting, submitForm } = useProfileForm();
  const signOut = useSignOut();

  return (
    <OnboardingLayout
      title={t('profileSetup.title')}
      subtitle={t('profileSetup.subtitle')}
      headerAction={
        <Button
          variant="plain"
          title={t('profile.signOut.action')}
          isLoading={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      }
      footer={
        <Button title={t('profileSetup.submit')} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <OfflineBanner message={t('offline.title')} />
      <NameField control={control} />
      <CityField control={control} name="cityId" />
      <FormTextField
        control={control}
        name="referralCode"
        label={t('profileSetup.referralLabel')}
        placeholder={t('profileSetup.referralPlaceholder')}
        hint={t('profileSetup.referralHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </OnboardingLayout>
  );
}
