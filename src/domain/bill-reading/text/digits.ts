const DIGITS: Record<string, string> = { O: '0', o: '0', D: '0', l: '1', I: '1', S: '5', B: '8' };

/** Puts back digits that were read as letters, as in "3O.0O" and "l2/D4". Keeps the length. */
export function mendDigits(text: string): string {
  return text.replace(/[\dOoDlISB][\dOoDlISB.,/]+/g, (run, at: number) => {
    if (!/\d/.test(run) || !/[OoDlISB]/.test(run)) return run;
    const wordBefore = /[A-Za-z]/.test(text.charAt(at - 1));
    const wordAfter = /[A-Za-z]/.test(text.charAt(at + run.length));
    const [first, last] = [run.search(/\d/), run.search(/\d\D*$/)];
    return run.replace(/[OoDlISB]/g, (letter, index: number) => {
      // An S in front is more often a dollar sign than a five.
      if (index < first && (wordBefore || letter === 'S')) return letter;
      return index > last && wordAfter ? letter : (DIGITS[letter] ?? letter);
    });
  });
}
