import { screen } from '@testing-library/react-native';

/** Describes each string outside a `Text`: an error for React Native, which the test renderer accepts. */
export function listUnwrappedStrings(): string[] {
  const views = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type !== 'Text');
  return views.flatMap(({ children, parent }) =>
    children
      .filter((child) => typeof child === 'string')
      .map((text) => `${JSON.stringify(text)} is outside a Text in ${parent?.parent?.type.name}`),
  );
}
