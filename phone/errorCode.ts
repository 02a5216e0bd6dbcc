/** Returns the `code` with which a native module rejected, such as `E_PICKER_CANCELLED`. */
export function getErrorCode(error: unknown): string | undefined {
  return (error as { code?: string } | null | undefined)?.code;
}
