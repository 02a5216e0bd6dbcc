export function createCodedError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

export function neverSettle(): Promise<never> {
  return new Promise(() => {});
}
