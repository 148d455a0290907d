export const consoleCrashReporter = {
  reportError: (error) => console.error(error),
};
