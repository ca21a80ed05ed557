/** Lets time pass, and then every write that it set off finish. WatermelonDB starts a queued write from a timer. */
export async function runFor(board, ms) {
  jest.advanceTimersByTime(ms);
  let waiting = true;
  void board.data.commit(() => {}).finally(() => (waiting = false));
  while (waiting) await jest.advanceTimersByTimeAsync(1);
}
