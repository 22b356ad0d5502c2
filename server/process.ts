/** Runs a command's entry point. A failure is one line and exit status 1. */
export function runCommand(main: () => Promise<void>) {
  main().catch((error: Error) => {
    console.error(`sayleaf: ${error.message.split('\n')[0]}`);
    process.exit(1);
  });
}

/** Calls `stop` once, however many signals come: npm, tsx and the terminal each pass Ctrl+C on. */
export function onStopSignal(stop: () => Promise<void>) {
  let stopping = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      if (!stopping) runCommand(stop);
      stopping = true;
    });
  }
}
