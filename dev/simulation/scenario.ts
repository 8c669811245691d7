import { DEFAULT_PERMISSIONS, type Permissions } from '@aboio/domain/access';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import { type Action, type ActionName, USER_ACTIONS } from './userActions.ts';

export const MEMBER_COUNT = 2;
/** The owner has two phones, and each member has one. */
const PHONE_COUNT = MEMBER_COUNT + 2;

export type Fault =
  | { kind: 'none' }
  | { kind: 'lostRequest' | 'lostResponse'; requestIndex: number }
  | { kind: 'concurrentDuplicate' | 'delayedDuplicate' }
  | { kind: 'actionDuringRequest'; requestIndex: number; action: Action }
  | { kind: 'restart'; statementCount: number };

export interface SyncRun {
  phoneIndex: number;
  fault: Fault;
  pageRowCount: number;
}

export type Step =
  | { kind: 'act'; phoneIndex: number; actions: Action[] }
  | { kind: 'actOnEveryPhone'; action: Action }
  | { kind: 'syncConcurrently'; runs: SyncRun[] }
  | { kind: 'setClockOffset'; phoneIndex: number; offsetMs: number }
  | { kind: 'setPermissions'; memberIndex: number; permissions: Permissions }
  | { kind: 'retryFailures' | 'discardFailures'; phoneIndex: number }
  | { kind: 'createBackup' | 'restoreBackup' };

const phoneIndex = fc.nat(PHONE_COUNT - 1);
const requestIndex = fc.nat(2);

const action: fc.Arbitrary<Action> = fc.record({
  name: fc.constantFrom(...(Object.keys(USER_ACTIONS) as ActionName[])),
  choice: fc.nat(5),
});

const fault: fc.Arbitrary<Fault> = fc.oneof(
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('none') }) },
  {
    weight: 2,
    arbitrary: fc.record({ kind: fc.constantFrom('lostRequest', 'lostResponse'), requestIndex }),
  },
  fc.record({ kind: fc.constantFrom('concurrentDuplicate', 'delayedDuplicate') }),
  fc.record({ kind: fc.constant('actionDuringRequest'), requestIndex: fc.nat(1), action }),
  fc.record({ kind: fc.constant('restart'), statementCount: fc.nat(60) }),
);

const syncRun = fc.record({ phoneIndex, fault, pageRowCount: fc.constantFrom(5000, 5000, 30, 4) });

const permissions = fc.constantFrom<Permissions>(...Object.values(DEFAULT_PERMISSIONS), {
  ...DEFAULT_PERMISSIONS.field,
  field: 'none',
});

const offsetMs = fc.constantFrom(
  0,
  millisecondsInHour,
  -millisecondsInHour,
  365 * millisecondsInDay,
  -365 * millisecondsInDay,
);

const WEIGHTED_STEPS: [weight: number, arbitrary: fc.Arbitrary<Step>][] = [
  [
    10,
    fc.record({
      kind: fc.constant('act'),
      phoneIndex,
      actions: fc.array(action, { minLength: 1, maxLength: 4 }),
    }),
  ],
  [4, fc.record({ kind: fc.constant('actOnEveryPhone'), action })],
  [
    10,
    fc.record({
      kind: fc.constant('syncConcurrently'),
      runs: fc.uniqueArray(syncRun, {
        selector: (run) => run.phoneIndex,
        minLength: 1,
        maxLength: PHONE_COUNT,
      }),
    }),
  ],
  [2, fc.record({ kind: fc.constant('setClockOffset'), phoneIndex, offsetMs })],
  [
    3,
    fc.record({
      kind: fc.constant('setPermissions'),
      memberIndex: fc.nat(MEMBER_COUNT - 1),
      permissions,
    }),
  ],
  [3, fc.record({ kind: fc.constantFrom('retryFailures', 'discardFailures'), phoneIndex })],
  [1, fc.record({ kind: fc.constantFrom('createBackup', 'restoreBackup') })],
];

export const scenarioArbitrary: fc.Arbitrary<Step[]> = fc.array(
  fc.oneof(...WEIGHTED_STEPS.map(([weight, arbitrary]) => ({ weight, arbitrary }))),
  { maxLength: 40, size: 'max' },
);
