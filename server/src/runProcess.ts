/**
 * Calls `start`, and the function that it resolves to on SIGINT or SIGTERM. A failed
 * start prints its cause and exits with status 1.
 */
export async function runProcess(
  start: () => Promise<() => Promise<void>>,
): Promise<never> {
  const stop = await start().catch((error: NodeJS.ErrnoException) => {
    // A refused connection to a host with several addresses has a code and no message.
    console.error(`Rangeline cannot start. ${error.message || error.code}`);
    process.exit(1);
  });
  // `on`, not `once`: Ctrl+C arrives twice when npm forwards it.
  await new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  await stop();
  process.exit(0);
}
