/** Wider than one line of a list row. */
const LEADING_CODE_POINTS: RegExp = /^.{0,80}/su;

/** The start of `text` on one line, with visible marks for line breaks, tabs and text that has only spaces. */
export function summarizeText(text: string): string {
  const [start = ''] = LEADING_CODE_POINTS.exec(text) ?? [];
  const summary = start.replace(/\r?\n/g, '↵').replace(/\t/g, '⇥');
  return summary.trim() === '' ? '␣'.repeat(summary.length) : summary;
}
