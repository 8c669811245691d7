import { uniq } from 'es-toolkit';

import type { NameSegment, Segment, SegmentKind } from '../segments/segment.ts';

export function findName(segments: Segment[], kind: NameSegment['kind']): string | undefined {
  return segments.find((segment) => segment.kind === kind)?.value;
}

/** Returns true when the phrase has two different values for any one of `kinds`. */
export function hasConflictingValues(segments: Segment[], ...kinds: SegmentKind[]): boolean {
  return kinds.some((kind) => {
    const values = segments.filter((segment) => segment.kind === kind).map(({ value }) => value);
    return uniq(values).length > 1;
  });
}
