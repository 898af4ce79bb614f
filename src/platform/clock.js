/** @type {import('../vault/types').Clock} */
export const clock = {
  now: () => Date.now(),
  ticks: () => performance.now(),
  after(milliseconds, callback) {
    const timer = setTimeout(callback, milliseconds);
    return () => clearTimeout(timer);
  },
};
