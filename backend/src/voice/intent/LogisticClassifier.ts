import { sortBy, sum, sumBy } from 'es-toolkit';

const EPOCH_COUNT = 30;
const LEARNING_RATE = 0.15;
const WEIGHT_DECAY = 0.002;

interface TrainingClass<Label> {
  label: Label;
  /** The features of each example. */
  examples: string[][];
}

interface Prediction<Label> {
  label: Label;
  probability: number;
}

/** Multinomial logistic regression on binary features, trained by gradient descent in a fixed order. */
export class LogisticClassifier<Label> {
  private readonly labels: Label[];
  /** For each feature, one weight per label. */
  private readonly weights = new Map<string, number[]>();

  constructor(classes: TrainingClass<Label>[]) {
    this.labels = classes.map(({ label }) => label);
    const examples = classes.flatMap(({ label, examples }) =>
      examples.map((features, index) => ({ label, features, position: index / examples.length })),
    );
    // Interleaving the classes keeps the last one from dominating.
    const interleavedExamples = sortBy(examples, ['position']);
    for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
      interleavedExamples.forEach(({ features, label }) => this.updateWeights(features, label));
    }
  }

  predictLabels(features: string[]): Prediction<Label>[] {
    const rows = features.map((feature) => this.weights.get(feature) ?? []);
    const odds = this.labels.map((_label, index) =>
      Math.exp(sumBy(rows, (row) => row[index] ?? 0)),
    );
    const totalOdds = sum(odds);
    return this.labels.map((label, index) => ({
      label,
      probability: (odds[index] ?? 0) / totalOdds,
    }));
  }

  private updateWeights(features: string[], expectedLabel: Label): void {
    const errors = this.predictLabels(features).map(
      ({ label, probability }) => Number(label === expectedLabel) - probability,
    );
    for (const feature of features) {
      const row = this.weights.get(feature) ?? [];
      this.weights.set(
        feature,
        errors.map(
          (error, index) =>
            (row[index] ?? 0) * (1 - LEARNING_RATE * WEIGHT_DECAY) + LEARNING_RATE * error,
        ),
      );
    }
  }
}
