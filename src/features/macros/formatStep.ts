import type { MacroStep } from '../configuration/schemas';
import { formatChord } from '../keys/chords';
import { summarizeText } from '../userKeys/summarizeText';

export function formatStep(step: MacroStep): string {
  return step.type === 'chord' ? formatChord(step) : `“${summarizeText(step.text)}”`;
}
