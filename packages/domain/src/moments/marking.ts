import { fold } from "../people";

export interface TextRun {
  text: string;
  marked: boolean;
}

/** Splits text, exactly as it was typed, into the runs that a search's terms match and those between. */
export function markMatches(text: string, terms: readonly string[]): TextRun[] {
  if (terms.length === 0) return [{ text, marked: false }];

  // Folding changes lengths ("ß" grows, an apostrophe goes), so each folded position keeps its letter's place.
  const letters = [...text];
  const foldedLetters = letters.map(fold);
  const places = foldedLetters.flatMap((folded, place) => Array<number>(folded.length).fill(place));
  const folded = foldedLetters.join("");

  const marks = letters.map(() => false);
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + 1)) {
      marks.fill(true, places[at], places[at + term.length]);
    }
  }

  const runs: TextRun[] = [];
  for (const [place, letter] of letters.entries()) {
    const [run, marked] = [runs.at(-1), marks[place] === true];
    if (run?.marked === marked) run.text += letter;
    else runs.push({ text: letter, marked });
  }
  return runs;
}
