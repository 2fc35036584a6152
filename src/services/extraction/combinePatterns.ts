/** Returns one case-insensitive pattern that matches wherever any of `patterns` does. */
export function combinePatterns(patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join('|'), 'i');
}
