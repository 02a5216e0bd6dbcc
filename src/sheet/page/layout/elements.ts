export function getElement(parent: Element, selector: string): HTMLElement {
  const element = parent.querySelector<HTMLElement>(selector);
  if (!element) throw new Error(`No element matches selector "${selector}"`);
  return element;
}

export function listElements(parent: Element, selector: string): HTMLElement[] {
  return Array.from(parent.querySelectorAll<HTMLElement>(selector));
}
