const STABILITY_TOLERANCE_KG = 1;
const STABILITY_DURATION_MS = 1500;

/**
 * Decides stability for a scale whose frames have no flag. Only a sample makes a weight stable:
 * silence may be a failing link.
 */
export class StabilityDetector {
  private reference: { kg: number; timeMs: number } | null = null;

  /** Returns true when the weight has stayed within 1 kg for 1.5 s. */
  addSample(kg: number, timeMs: number): boolean {
    if (this.reference === null || Math.abs(kg - this.reference.kg) > STABILITY_TOLERANCE_KG) {
      this.reference = { kg, timeMs };
    }
    return timeMs - this.reference.timeMs >= STABILITY_DURATION_MS;
  }
}
