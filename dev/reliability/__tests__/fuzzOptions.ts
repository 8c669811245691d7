/** `FUZZ_FACTOR` multiplies the count of runs, and `FUZZ_SEED` chooses other inputs. */
export function getFuzzOptions(runCount) {
  return {
    numRuns: runCount * Number(process.env.FUZZ_FACTOR ?? 1),
    seed: Number(process.env.FUZZ_SEED ?? 1),
    endOnFailure: true,
    // An input that takes longer counts as a hang.
    timeout: 20_000,
  };
}
