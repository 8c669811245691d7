export type RuleErrorParameters = Record<string, string | number>;

/** A refusal that the user can act on. The app shows the translation of `errors.<code>`. */
export class RuleError extends Error {
  readonly code: string;
  readonly parameters: RuleErrorParameters;

  constructor(code: string, parameters: RuleErrorParameters = {}) {
    super(`Rule ${code} was violated with parameters ${JSON.stringify(parameters)}`);
    this.name = 'RuleError';
    this.code = code;
    this.parameters = parameters;
  }
}
