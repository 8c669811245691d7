import { RuleError } from '../errors/index.ts';

/** A batch, its weighings and its movement must fit in one sync group. */
export const MAX_BATCH_HEAD_COUNT = 2000;

export const PROVISIONAL_TAG_PREFIX = 'SB';

/** The last number of a tag is its serial, unless it is a year after a slash, as in `897/24`. */
const TAG_PATTERN = /^(.*?)(\d{1,15})(\/\d{2,4}|\D*)$/;

export function hasSerialNumber(tag: string): boolean {
  return TAG_PATTERN.test(tag.trim());
}

/** Returns `tagCount` consecutive tags that keep the prefix, suffix and zeros of `firstTag`. */
export function createTagSequence(firstTag: string, tagCount: number): string[] {
  if (!Number.isInteger(tagCount) || tagCount < 1 || tagCount > MAX_BATCH_HEAD_COUNT) {
    throw new RuleError('head_count_out_of_range', { tagCount });
  }
  const [, prefix, serial, suffix] = TAG_PATTERN.exec(firstTag.trim()) ?? [];
  if (serial === undefined) {
    throw new RuleError('tag_without_number', { firstTag });
  }
  return Array.from({ length: tagCount }, (_, index) => {
    const digits = String(Number(serial) + index).padStart(serial.length, '0');
    return `${prefix}${digits}${suffix}`;
  });
}

/** `series` is two letters that tell one phone's provisional tags from another's. */
export function createProvisionalTag(series: string, serialNumber: number): string {
  return `${PROVISIONAL_TAG_PREFIX}${series}${String(serialNumber).padStart(2, '0')}`;
}

export function isProvisionalTag(tag: string): boolean {
  return new RegExp(`^${PROVISIONAL_TAG_PREFIX}[A-Z]{2}\\d+$`, 'i').test(tag);
}
