/** Goes round the choices, so that the data varies and yet is the same on every run. */
export function inTurn<Choice>(choices: readonly Choice[], turn: number): Choice {
  const choice = choices[turn % choices.length];
  if (choice === undefined) throw new Error('There is nothing to choose from');
  return choice;
}
