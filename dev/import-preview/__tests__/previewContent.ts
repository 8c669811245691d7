import { createPickedFile } from '@dev/testing/spreadsheetFixtures.ts';

import { previewFile } from '../previewFile.ts';

export function previewContent(content, options = {}) {
  return previewFile(createPickedFile(content), { today: '2027-03-15', ...options });
}

export function previewCows(content) {
  return previewContent(content, { defaultCategory: 'vaca' });
}
