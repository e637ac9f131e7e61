/** [2, 3, 4, 9] becomes "2–4, 9". `numbers` is ascending. */
export function formatNumberRanges(numbers: number[]): string {
  const starts = numbers.filter((value, index) => numbers[index - 1] !== value - 1);
  const ends = numbers.filter((value, index) => numbers[index + 1] !== value + 1);
  return starts.map((start, i) => (start === ends[i] ? start : `${start}–${ends[i]}`)).join(', ');
}
