const CONTROLS = ':is(input, textarea, button, [tabindex="0"]):not([aria-disabled="true"])';

export const useFocusField: typeof import('./use-focus-field').useFocusField =
  () => (field, input) => {
    const element = field as unknown as HTMLElement;
    (input ?? element.querySelector<HTMLElement>(CONTROLS))?.focus();
    // The error is drawn under the field in the next frame, and has to be in sight too.
    requestAnimationFrame(() => element.scrollIntoView({ block: 'center' }));
  };
