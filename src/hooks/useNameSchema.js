import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useConfig } from './useReferenceData';

/** @returns {z.ZodMiniString} The rules for the customer's name, with localized messages. */
export function useNameSchema() {
  const { t } = useTranslation();
  const { maxNameLength } = useConfig();
  return z
    .string()
    .check(
      z.trim(),
      z.minLength(1, t('profile.nameRequired')),
      z.maxLength(maxNameLength, t('common.tooLong', { max: maxNameLength })),
    );
}
