/** React Native Web presses these roles on the other key only, or not at all. */
const SELECTORS_BY_KEY: Record<string, string> = {
  ' ': 'div:is([role=checkbox], [role=radio], [role=switch], [role=tab])',
  Enter: 'div[role=link]',
};

/** Presses the focused control on the key that its ARIA role prescribes. */
export function pressFocusedControl(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  const selector = SELECTORS_BY_KEY[key];
  if (
    selector &&
    !repeat &&
    target instanceof HTMLElement &&
    target.matches(selector)
  ) {
    event.preventDefault();
    target.click();
  }
}
