import { createTagKey } from '@aboio/domain/herd';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { formatDate } from '@/i18n';
import { useActiveFarmId, useCanEdit } from '@/store';

import type { AnimalForm } from '../../forms/animalForm';
import { useFindAnimalByTagQuery } from '../../store/animalsApi';

interface TagReuseNoticeProps {
  form: AnimalForm;
  /** The tag that the animal being edited already has. */
  ownTag?: string;
}

/** Offers the typed tag when a sold or dead animal holds it. */
export function TagReuseNotice({ form, ownTag = '' }: TagReuseNoticeProps): ReactNode {
  const { t } = useTranslation();
  const canRenameHolder = useCanEdit('herd');
  const [tag, reusedTagKey] = useWatch({ control: form.control, name: ['tag', 'reusedTagKey'] });
  const { currentData: holder } = useFindAnimalByTagQuery({ farmId: useActiveFarmId(), tag });
  const tagKey = createTagKey(tag);

  function reuseTag(): void {
    form.setValue('reusedTagKey', tagKey);
    form.clearErrors('tag');
  }

  if (!holder?.exitDate || tagKey === createTagKey(ownTag)) {
    return null;
  }
  if (reusedTagKey === tagKey) {
    const year = holder.exitDate.slice(0, 4);
    return <Notice tone="success" message={t('herd.form.tagReused', { tag: holder.tag, year })} />;
  }
  return (
    <Notice
      tone="warning"
      message={t('herd.form.tagHeld', { date: formatDate(holder.exitDate) })}
      action={canRenameHolder ? { label: t('herd.form.reuseTag'), onPress: reuseTag } : undefined}
    />
  );
}
