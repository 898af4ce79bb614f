/**
 * Opens something on first use. A failure is not remembered, so Try again really tries again.
 *
 * @template T
 * @param {() => Promise<T>} open
 */
export function lazily(open) {
  /** @type {Promise<T> | undefined} */
  let opened;
  return () =>
    (opened ??= open().catch((error) => {
      opened = undefined;
      throw error;
    }));
}
