import type { ReactNode } from 'react';

import { useContributions } from '@/registry/useContributions';

import type { AnimalProps } from '../contributions';

/** Renders each notice as a sibling, so the parent's gap separates them. */
export function AnimalNotices({ animal }: AnimalProps): ReactNode {
  const notices = useContributions('animalNotices');
  return notices.map((AnimalNotice, index) => <AnimalNotice key={index} animal={animal} />);
}
