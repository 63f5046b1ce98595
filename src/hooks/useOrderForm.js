import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { useShallow } from 'zustand/react/shallow';

import { getServerTime } from '../api/serverClock';
import { getScheduledTime, getScheduleWindow } from '../domain/schedule';
import { useDraftStore } from '../stores/draftStore';
import { useConfig, useCurrentCity } from './useReferenceData';
import { useServerTimeSelector } from './useServerTimeSelector';

/** @import { FieldErrors, UseFormHandleSubmit } from 'react-hook-form' */
/** @import { Draft } from '../stores/draftStore' */

/**
 * Validates the draft's comment and time after every change, every minute and on submit. The
 * server validates the addresses when it prices them.
 * @returns {{
 *   draft: Omit<Draft, 'idempotencyKey' | 'submittedAt'>,
 *   errors: FieldErrors<{ comment: string, scheduledAt: Date | null }>,
 *   handleSubmit: UseFormHandleSubmit<{ comment: string, scheduledAt: Date | null }>,
 * }}
 */
export function useOrderForm() {
  const { t } = useTranslation();
  const config = useConfig();
  const city = useCurrentCity();
  const draft = useDraftStore(useShallow(({ idempotencyKey, submittedAt, ...fields }) => fields));
  const { trigger, handleSubmit, formState } = useForm({
    values: {
      comment: draft.comment,
      scheduledAt: getScheduledTime(draft, city.timezone),
    },
    resolver: zodResolver(createOrderFormSchema(config, t)),
    resetOptions: { keepErrors: true },
  });

  // The bookable range moves with the server's clock, which is unknown until the first response.
  const serverMinute = useServerTimeSelector((nowMs) => Math.floor(nowMs / 60_000));

  useEffect(() => {
    trigger();
  }, [trigger, draft, t, serverMinute]);

  return { draft, errors: formState.errors, handleSubmit };
}

function createOrderFormSchema(config, t) {
  const getWindow = () => getScheduleWindow(getServerTime(), config);
  const max = config.maxCommentLength;
  return z.object({
    comment: z.string().check(z.trim(), z.maxLength(max, t('comment.tooLong', { max }))),
    scheduledAt: z.nullable(
      z.date().check(
        z.refine(
          (time) => time >= getWindow().earliestTime,
          t('schedule.tooEarly', { minutes: config.minScheduleLeadMinutes }),
        ),
        z.refine(
          (time) => time <= getWindow().latestTime,
          t('schedule.tooLate', { days: config.maxScheduleLeadDays }),
        ),
      ),
    ),
  });
}
