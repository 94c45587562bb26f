/**
 * Resolves on Ctrl-C, on SIGTERM, or when the parent of a forked process ends. The listeners stay,
 * because npm repeats the terminal's SIGINT, and an unhandled one would interrupt the clean-up.
 */
export const waitForStopRequest = () =>
  new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve).on('disconnect', resolve);
    process.channel?.unref();
  });
