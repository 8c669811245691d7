/** An action on a fake. The control panel shows it as a button, and browser tests run it by id. */
export interface DevControl {
  /** `<fake>.<action>`, such as `network.disconnect`. */
  id: string;
  label: string;
  /** When set, the panel shows a text input with this initial value and passes its text to `run`. */
  defaultInput?: string;
  /** A returned JSON value is shown in the panel and returned to the test. */
  run: (input: string) => unknown;
}

export interface DevControlGroup {
  title: string;
  controls: readonly DevControl[];
}

declare global {
  interface Window {
    runDevControl: (id: string, input?: string) => unknown;
  }
}

export function exposeControls(groups: readonly DevControlGroup[]): void {
  const controls = groups.flatMap((group) => group.controls);
  window.runDevControl = (id, input) => {
    const control = controls.find((candidate) => candidate.id === id);
    if (!control) {
      throw new Error(`No dev control has id ${id}`);
    }
    return control.run(input ?? control.defaultInput ?? '');
  };
}
