import type { RejectedRow } from '@aboio/domain/herdImport';
import truncate from 'es-toolkit/compat/truncate';

import { t } from '@/i18n';

const MAX_QUOTED_VALUE_LENGTH = 40;

/** `title` says what is wrong, and `detail` how to correct it. */
export function describeRejection({ errorCode, parameters }: RejectedRow): {
  title: string;
  detail: string;
} {
  const value = truncate(String(parameters.value ?? ''), {
    length: MAX_QUOTED_VALUE_LENGTH,
    omission: '…',
  });
  return {
    title: t(`herdImport.rowErrors.${errorCode}.title`),
    detail: t(`herdImport.rowErrors.${errorCode}.detail`, { ...parameters, value }),
  };
}

export function formatRejection(row: RejectedRow): string {
  const { title, detail } = describeRejection(row);
  return `${title}: ${detail}`;
}
