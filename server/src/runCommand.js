/** Runs a command-line entry point. A failure prints its message and exits with status 1. */
export const runCommand = async (command) => {
  try {
    await command();
  } catch (error) {
    console.error(error.cause ? `${error.message}: ${error.cause.message}` : error.message);
    process.exit(1);
  }
};
