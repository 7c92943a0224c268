/** Stops a line from breaking inside "Level 3". */
export function insertNonBreakingSpaces(text: string): string {
  return text.replace(/ (?=\d)/g, '\u00a0');
}
