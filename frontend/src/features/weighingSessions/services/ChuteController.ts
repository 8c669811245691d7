import type { WeighingSource } from '@aboio/domain/weight';
import {
  createPairingState,
  createVisit,
  listUnsavedPairs,
  type Pair,
  type PairingEvent,
  reducePairing,
  resumePairingState,
} from '@aboio/domain/weighingSessions';
import { RuleError } from '@aboio/domain/errors';
import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit';

import type { FarmContext } from '@/database/context';
import { getFarmToday } from '@/database/farms';
import { getAnimal } from '@/features/herd/repositories/animalRepository';
import { createEventChannel } from '@/platform/eventChannel';

import {
  type ChuteAnimal,
  getChuteAnimal,
  loadUnsavedPairs,
  storeUnsavedPairs,
} from '../repositories/chuteRepository';
import { getWeightTotals } from '../repositories/sessionWeighingRepository';
import { type ChuteSnapshot, findWarning, type SavedVisit } from './chuteSnapshot';
import { saveSessionWeighing, undoSessionWeighing } from './saveSessionWeighing';

/** Names the pair that the user saw, so a save that runs late never takes the next animal's. */
export interface SaveRequest extends Pair<ChuteAnimal> {
  visitId: number;
  source: WeighingSource;
  isChangeConfirmed?: boolean;
}

/**
 * Runs the pairing rule against the database. Inputs are handled one at a time in order of arrival,
 * so a slow lookup or save never lets a weight overtake an EID.
 */
export class ChuteController {
  private readonly mutex = new Mutex();
  private readonly changes = createEventChannel();
  private readonly saves = createEventChannel<SavedVisit>();
  private readonly failures = createEventChannel<unknown>();
  private readonly failedVisitIds = new Set<number>();
  private snapshot: ChuteSnapshot = { pairing: createPairingState(), lastSaved: null };
  private storedPairs: Pair<ChuteAnimal>[] = [];
  private isRestored = false;
  private isAutoSaveEnabled = false;

  constructor(
    private readonly context: FarmContext,
    private readonly sessionId: string,
  ) {}

  readonly subscribe = this.changes.subscribe;
  readonly getSnapshot = (): ChuteSnapshot => this.snapshot;
  readonly onSave = this.saves.subscribe;
  /** Reports the failures of work that no tap started, such as an automatic save. */
  readonly onFailure = this.failures.subscribe;

  setAutoSave(isEnabled: boolean): Promise<void> {
    return this.enqueue(() => {
      this.isAutoSaveEnabled = isEnabled;
    }).catch(this.failures.emit);
  }

  dispatchEvent(event: PairingEvent<ChuteAnimal>): Promise<void> {
    return this.enqueue(() => this.applyEvent(event)).catch(this.failures.emit);
  }

  readEid(eid: string): Promise<void> {
    return this.enqueue(async () => {
      try {
        this.applyEvent({ type: 'eidRead', animal: await this.lookUpAnimal(eid, null) });
      } catch (error) {
        // The lost EID may have been the one that replaces the waiting animal.
        this.applyEvent({ type: 'eidExpired' });
        throw error;
      }
    }).catch(this.failures.emit);
  }

  selectAnimal(visitId: number, animalId: string): Promise<ChuteAnimal> {
    return this.enqueue(async () => {
      const { id, eid } = await getAnimal(this.context, animalId);
      const animal = await this.lookUpAnimal(eid ?? id, id);
      this.applyEvent({ type: 'animalSelected', visitId, animal });
      return animal;
    });
  }

  /** Call after an EID was registered or attached. */
  refreshAnimals(): Promise<void> {
    return this.enqueue(() => this.reloadAnimals());
  }

  saveWeighing(request: SaveRequest): Promise<void> {
    return this.enqueue(async () => {
      const isUnsaved = listUnsavedPairs(this.snapshot.pairing).some(
        ({ id }) => id === request.visitId,
      );
      // A tap can arrive just after the automatic save of the same pair.
      if (isUnsaved || request.source !== 'scale') {
        await this.writeWeighing(request);
      }
    });
  }

  undoWeighing(weighingId: string): Promise<void> {
    return this.enqueue(async () => {
      await undoSessionWeighing(this.context, weighingId);
      const { lastSaved } = this.snapshot;
      if (lastSaved?.weighingId === weighingId) {
        this.applyEvent({ type: 'undone', visitId: lastSaved.id }, null);
      }
      await this.reloadAnimals();
    });
  }

  private enqueue<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      await this.restoreOnce();
      const result = await work();
      await this.saveAutomatically();
      await this.storePairs();
      return result;
    });
  }

  private async restoreOnce(): Promise<void> {
    if (this.isRestored) {
      return;
    }
    this.storedPairs = await loadUnsavedPairs(this.context, this.sessionId);
    const { headCount } = await getWeightTotals(this.context, { sessionId: this.sessionId });
    if (headCount > 0 || this.storedPairs.length > 0) {
      this.setSnapshot({ pairing: resumePairingState(this.storedPairs), lastSaved: null });
    }
    this.isRestored = true;
  }

  /** A pair whose save failed stays on screen for a tap, and is not tried again on each frame. */
  private async saveAutomatically(): Promise<void> {
    while (this.isAutoSaveEnabled) {
      const visit = listUnsavedPairs(this.snapshot.pairing).find(
        (pair) => findWarning(pair) === null && !this.failedVisitIds.has(pair.id),
      );
      if (!visit) {
        return;
      }
      try {
        await this.writeWeighing({ ...visit, visitId: visit.id, source: 'scale' });
      } catch (error) {
        this.failedVisitIds.add(visit.id);
        this.failures.emit(error);
      }
    }
  }

  private async storePairs(): Promise<void> {
    const pairs = listUnsavedPairs(this.snapshot.pairing);
    if (!isEqual(pairs, this.storedPairs)) {
      this.storedPairs = pairs;
      await storeUnsavedPairs(this.context, this.sessionId, pairs).catch(this.failures.emit);
    }
  }

  private async writeWeighing(request: SaveRequest): Promise<void> {
    const { visitId, animal, weightKg, source, isChangeConfirmed } = request;
    const { animalId, date } = animal;
    if (animalId === null) {
      throw new RuleError('eid_not_registered', { eid: animal.id });
    }
    const input = {
      sessionId: this.sessionId,
      animalId,
      date,
      weightKg,
      source,
      isChangeConfirmed,
    };
    const weighingId = await saveSessionWeighing(this.context, input);
    const savedVisit = { ...createVisit<ChuteAnimal>(visitId), animal, weightKg, weighingId };
    this.applyEvent({ type: 'saved', visitId, animal, weightKg }, savedVisit);
    this.saves.emit(savedVisit);
    await this.reloadAnimals();
  }

  private async lookUpAnimal(id: string, animalId: string | null): Promise<ChuteAnimal> {
    const date = await getFarmToday(this.context);
    return getChuteAnimal(this.context, this.sessionId, { id, animalId, date });
  }

  private async reloadAnimals(): Promise<void> {
    const { queued, current } = this.snapshot.pairing;
    for (const visit of [...queued, current]) {
      if (visit.animal) {
        const animal = await getChuteAnimal(this.context, this.sessionId, visit.animal);
        this.applyEvent({ type: 'animalUpdated', animal });
      }
    }
  }

  private applyEvent(event: PairingEvent<ChuteAnimal>, lastSaved = this.snapshot.lastSaved): void {
    this.setSnapshot({ pairing: reducePairing(this.snapshot.pairing, event), lastSaved });
  }

  private setSnapshot(snapshot: ChuteSnapshot): void {
    if (!isEqual(snapshot, this.snapshot)) {
      this.snapshot = snapshot;
      this.changes.emit();
    }
  }
}
