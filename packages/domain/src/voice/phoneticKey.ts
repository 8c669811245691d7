/** Gives homophones of a normalized Portuguese `word` one spelling: "cocho" and "coxo". */
export function createPhoneticKey(word: string): string {
  if (word.length <= 2) {
    return word;
  }
  return word
    .replace(/[cs]h/g, 'x')
    .replace(/c(?=[ei])|z/g, 's')
    .replace(/qu(?=[ei])|[cq]/g, 'k')
    .replace(/y/g, 'i')
    .replace(/(^|[^ln])h/g, '$1')
    .replace(/an$/, 'a')
    .replace(/([a-z])\1/g, '$1');
}
