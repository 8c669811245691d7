import { READING_STATUSES_BY_TYPE, type ReadingType, TROUGH_SCORES } from '@aboio/domain/readings';

import type { Option } from '@/components/ui';
import { t } from '@/i18n';

interface OutcomeChoices {
  name: 'score' | 'status';
  label: string;
  variant: 'scores' | 'chips';
  options: Option<number | string>[];
}

/** Returns the props of the `ChoiceField` that takes the outcome of a reading of `type`. */
export function getOutcomeChoices(type: ReadingType): OutcomeChoices {
  const label = t(`readings.form.questions.${type}`);
  if (type === 'trough') {
    const options = Object.values(TROUGH_SCORES).map((value) => ({
      value,
      label: t(`readings.scores.${value}`),
    }));
    return { name: 'score', variant: 'scores', label, options };
  }
  const options = READING_STATUSES_BY_TYPE[type].map((value) => ({
    value,
    label: t(`readings.statuses.${value}`),
  }));
  return { name: 'status', variant: 'chips', label, options };
}
