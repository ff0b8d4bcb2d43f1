/** expo-router needs a URL scheme, but the app has no deep links: each one opens the launch route. */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  // Null ignores a link that arrives while the app is running, so no open form is replaced.
  return initial ? '/' : null;
}
