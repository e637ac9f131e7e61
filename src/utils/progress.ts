/** Rounds down, so that 100 means the target was reached, and never exceeds 100. */
export function getProgressPercent(value: number, target: number): number {
  return target > 0 ? Math.min(100, Math.floor((value * 100) / target)) : 0;
}
