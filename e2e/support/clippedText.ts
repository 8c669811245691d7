import type { Page } from '@playwright/test';

/** Runs in the page, so it uses nothing from this module's scope. */
function findClippedTexts(frame: Element): string[] {
  const TOLERANCE_PX = 2;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ] as const;

  function isClipped(node: Node, box: DOMRect, axis: (typeof AXES)[number]): boolean {
    for (let parent = node.parentElement; parent; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      const overflow = style[axis.overflow];
      if (overflow === 'auto' || overflow === 'scroll') {
        return false;
      }
      if (style.textOverflow === 'ellipsis') {
        return isClipped(parent, parent.getBoundingClientRect(), axis);
      }
      if (overflow !== 'visible') {
        const limit = parent.getBoundingClientRect();
        const excessPx = Math.max(
          limit[axis.start] - box[axis.start],
          box[axis.end] - limit[axis.end],
        );
        if (excessPx > TOLERANCE_PX) {
          return true;
        }
      }
    }
    return false;
  }

  function hasSplitWord(node: Node, text: string): boolean {
    const range = document.createRange();
    return [...text.matchAll(/(?<!\S)(\p{L}{2,}|\d[\d.,]*\d)(?!\S*@)/gu)].some((word) => {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      return new Set([...range.getClientRects()].map((line) => line.top)).size > 1;
    });
  }

  const faults: string[] = [];
  const walker = document.createTreeWalker(frame, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const text = node.textContent ?? '';
    const element = node.parentElement;
    if (
      !element?.checkVisibility({ visibilityProperty: true }) ||
      element.closest('[aria-hidden=true]')
    ) {
      continue;
    }
    const range = document.createRange();
    range.selectNodeContents(node);
    const box = range.getBoundingClientRect();
    if (AXES.some((axis) => isClipped(node, box, axis))) {
      faults.push(`clipped: ${text}`);
    } else if (range.getClientRects().length > 1 && hasSplitWord(node, text)) {
      faults.push(`line break inside a word: ${text}`);
    }
  }
  return faults;
}

/**
 * Returns one line for each text that is clipped without an ellipsis, or wraps inside a word.
 * Text that scrolls into view, and decoration that is `aria-hidden`, are not faults.
 */
export function listClippedTexts(page: Page): Promise<string[]> {
  return page.locator('main').evaluate(findClippedTexts);
}
