import { useEffect, useEffectEvent, useState } from 'react';

import { useActiveFarmId } from '@/store';

import { useGetLastOperationSequenceQuery } from '../store/animalsApi';

/** Returns a function that starts watching. `onSave` runs once any screen has then saved a change. */
export function useNextSave(onSave: () => void): () => void {
  const { data: sequence } = useGetLastOperationSequenceQuery({ farmId: useActiveFarmId() });
  const [initialSequence, setInitialSequence] = useState<number>();
  const hasSaved = initialSequence !== undefined && sequence !== initialSequence;
  const handleSave = useEffectEvent(onSave);

  useEffect(() => {
    if (hasSaved) {
      handleSave();
    }
  }, [hasSaved]);

  return () => setInitialSequence(sequence);
}
