/** Runs an entry point. Whoever started it is told of a failure in its own words, without a stack trace. */
export async function runProgram(program: () => Promise<void>): Promise<void> {
  try {
    await program();
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}
