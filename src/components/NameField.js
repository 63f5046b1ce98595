import { useTranslation } from 'react-i18next';

import FormTextField from './FormTextField';

/**
 * The customer's name, bound to the form's `name` field.
 * @param {Omit<import('react').ComponentProps<typeof FormTextField>, 'name' | 'label'>} props
 */
export default function NameField(props) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="name"
      label={t('profile.name')}
      placeholder={t('profile.namePlaceholder')}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      {...props}
    />
  );
}
