import { OperatorError } from './operatorError.ts';

export async function runEntryPoint(run: () => Promise<void>): Promise<void> {
  try {
    await run();
  } catch (error) {
    if (!(error instanceof OperatorError)) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
  }
}
