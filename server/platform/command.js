/** Runs an entry point. If it fails, the person who started it reads the cause and no stack trace. */
export const runCommand = command =>
  command().catch(error => {
    // A refused connection to a name with several addresses has a code and no message.
    console.error(error.message || error.code);
    process.exit(1);
  });
