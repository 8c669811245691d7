import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createPairingState,
  isIdentityCertain,
  listUnsavedPairs,
  reducePairing,
  resumePairingState,
} from '../index.ts';

/**
 * A capital letter is an EID, `400` a stable weight and `~400` an unstable one. `save` and
 * `discard` act on the oldest pair, and `undo` on the previous visit.
 */
function parseEvent(word, state) {
  const [pair] = listUnsavedPairs(state);
  const namedEvents = {
    save: { ...pair, type: 'saved', visitId: pair?.id },
    discard: { type: 'discarded', visitId: pair?.id },
    undo: { type: 'undone', visitId: state.previous?.id },
    retake: { type: 'weightRetaken', visitId: state.current.id },
    selectB: { type: 'animalSelected', visitId: 1, animal: { id: 'B' } },
    interrupt: { type: 'interrupted' },
    expire: { type: 'eidExpired' },
  };
  if (/^[A-Z]$/.test(word)) {
    return { type: 'eidRead', animal: { id: word } };
  }
  const reading = { kg: Number(word.replace('~', '')), stable: !word.startsWith('~') };
  return namedEvents[word] ?? { type: 'weightRead', reading };
}

/** Returns the unsaved pairs, with `?` after each one that needs the user. */
function runScript(script, initialState = createPairingState()) {
  const finalState = script
    .split(' ')
    .reduce((state, word) => reducePairing(state, parseEvent(word, state)), initialState);
  return listUnsavedPairs(finalState).map((pair) => {
    const isCertain = isIdentityCertain(pair) && !pair.isWeightUncertain;
    return `${pair.animal.id}=${pair.weightKg}${isCertain ? '' : '?'}`;
  });
}

describe('reducePairing', () => {
  it.each([
    ['pairs an EID with the stable weight after it', 'A ~380 400', ['A=400']],
    ['pairs an EID with the stable weight before it', '~380 400 A', ['A=400']],
    ['ignores an unstable weight', 'A ~400', []],
    ['ignores a stable weight that has become unstable', '400 ~250 A', []],
    ['ignores repeated reads of a saved animal on the scale', 'A 400 save A 400 A', []],
    ['withholds a saved load from the next EID', 'A 400 save B 400 ~380 420', []],
    ['withholds an unsaved load from the next EID', 'A 400 B 400', ['A=400']],
    ['pairs an early EID once the scale has unloaded', 'A 400 save B A 400 0 430', ['B=430']],
    ['pairs equal weights separated by a stable zero', 'A 400 save 0 B 400', ['B=400']],
    ['accepts an unstable zero between different weights', 'A 400 save ~3 B 430', ['B=430']],
    ['flags an equal weight after an unstable zero', 'A 400 save B ~3 401', ['B=401?']],
    [
      'flags an EID read under a load that never reached zero',
      'A 400 save 430 B 0 450',
      ['B=450?'],
    ],
    ['flags an early EID when another load settles first', 'A 400 save B 430 0 450', ['B=450?']],
    [
      'accepts the next EID after a confirmed pair',
      'A 400 save 430 0 B 450 save 0 C 470',
      ['C=470'],
    ],
    ['flags an equal weight for an early EID', 'A 400 save B 0 0 ~200 401', ['B=401?']],
    ['flags an equal weight after a late read', 'A 400 save 0 B ~200 A 400', ['B=400?']],
    ['flags a load under which the last animal was read', 'A 210 save 0 400 A B', ['B=400?']],
    [
      'pairs an equal weight when a zero follows the late read',
      'A 400 save 0 A 0 B 400',
      ['B=400'],
    ],
    ['flags a discarded load for the next EID', 'A 400 discard B', ['B=400?']],
    ['follows a drift of 2 kg', 'A 400 402', ['A=402']],
    ['keeps the weight while the animal stands half off', 'A 400 ~300 210 0', ['A=400']],
    ['keeps the weight when the next animal follows closely', 'A 400 ~600 430', ['A=400']],
    ['takes the new weight when the user asks', 'A 210 400 retake', ['A=400']],
    ['drops the weight of an animal that left unread', '400 0 B', []],
    ['drops the EID of an animal that left unweighed', 'A ~400 0 430', []],
    ['flags an EID read just after an animal left unread', '400 0 B 430', ['B=430?']],
    ['flags an EID read again after it left unweighed', 'A ~400 0 A 430', ['A=430?']],
    ['accepts an EID read again under a stable weight', '400 0 B 430 B', ['B=430']],
    ['still flags an EID read again under an unstable weight', '400 0 B ~420 B 430', ['B=430?']],
    ['always flags the animal that was just weighed', 'A 400 save 0 A 430 A', ['A=430?']],
    ['replaces a late read of the last animal', 'A 400 save 0 A 430 B', ['B=430']],
    ['drops the weight that a late read had taken', 'A 400 save 0 A 430 ~200 B', []],
    ['flags two EIDs under one load', 'A ~380 B 400 A', ['A=400?']],
    ['pairs the EID that the user chooses', 'A ~380 B 400 selectB', ['B=400']],
    ['flags a choice made after the animal left', '400 0 430 selectB', ['B=430?']],
    ['flags the later of two EIDs read before a load', 'A B 400', ['B=400?']],
    ['flags an EID that expired', 'A expire 400', ['A=400?']],
    ['queues unsaved pairs in order', 'A 400 0 430 B 0 C 450', ['A=400', 'B=430', 'C=450']],
    ['leaves the next pair intact after a late save', 'A 400 0 B ~420 save 430', ['B=430']],
    ['leaves the next pair intact after a discard', 'A 400 0 B 430 discard', ['B=430']],
    ['keeps a pair through a drop', 'A 400 interrupt 430', ['A=400']],
    ['flags an EID read before a drop', 'A interrupt 430', ['A=430?']],
    ['does not take a drop for an unload', 'A 400 save interrupt 400 B', []],
    ['offers an undone load to another EID', 'A 400 save undo B B', ['B=400?']],
    ['withholds an undone load from an EID read before', 'A 400 save B undo 400', []],
  ])('%s', (_title, script, expectedPairs) => {
    expect(runScript(script)).toEqual(expectedPairs);
  });

  it('waits for an unload in a resumed session', () => {
    expect(runScript('400 B 400', resumePairingState([]))).toEqual([]);
  });

  it('never makes two pairs of one load', () => {
    const words = fc.constantFrom('A', 'B', 'C', '400', '430', '~300', 'interrupt', 'expire');
    const property = fc.property(
      fc.array(words, { minLength: 1, maxLength: 40, size: 'max' }),
      (script) => {
        expect(runScript(script.join(' ')).length).toBeLessThanOrEqual(1);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  it('is certain of no wrong pair when EIDs, stable weights or unloads are missed', () => {
    const passages = fc.constantFrom(
      'EID ~200 KG ~200 0',
      '~200 KG EID EID ~200 0 EID',
      'EID ~200 KG 210 ~0',
      '~200 KG ~200 0',
      '~200 KG ~200 EID 0',
      '~200 KG 0 EID',
      'EID ~200 0',
      'EID ~200 KG ~600',
      'EID ~200 0 EID',
      'interrupt EID interrupt 0',
      'EID ~200 interrupt interrupt',
      'EID ~200 KG interrupt interrupt',
    );
    const property = fc.property(
      fc.array(passages, { minLength: 1, maxLength: 12 }),
      (templates) => {
        const animals = templates.map((_, index) => ({
          eid: 'ABCDEFGHIJKL'[index],
          kg: 300 + index * 10,
        }));
        const script = animals.map(({ eid, kg }, index) =>
          templates[index].replaceAll('EID', eid).replaceAll('KG', kg),
        );
        const certainPairs = runScript(script.join(' ')).filter((pair) => !pair.endsWith('?'));
        expect(animals.map(({ eid, kg }) => `${eid}=${kg}`)).toEqual(
          expect.arrayContaining(certainPairs),
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 5000 });
  });
});
