/** Calls `main`, and exits with status 1 if it throws or rejects. Hermes ignores an unhandled rejection. */
export async function runMain(main) {
  try {
    await main();
  } catch (error) {
    console.error(error?.stack ?? error);
    const exit = global.HermesInternal ? global.quit : global.process.exit;
    exit(1);
  }
}
