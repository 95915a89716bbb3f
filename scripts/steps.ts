import { CommandError, isStopping, say } from './processes';

export interface Step {
  about: string;
  /** Gives how to get what is missing, if the step can't run on this machine. */
  run: () => Promise<{ skipped: string } | void>;
}

const NO_SKIPS = '--no-skips';

/** Runs the named steps, or all of them, past any failure, and ends with a summary. */
export async function runSteps(steps: Record<string, Step>, args: string[]): Promise<void> {
  const names = args.filter((arg) => arg !== NO_SKIPS);
  const unknown = names.find((name) => !Object.hasOwn(steps, name));
  if (unknown) throw new CommandError(`No step is called ${unknown}. Use: ${Object.keys(steps).join(', ')}.`);

  const summary: string[] = [];
  const failed: string[] = [];
  for (const [name, { about, run }] of Object.entries(steps)) {
    if (names.length > 0 && !names.includes(name)) continue;
    say(`${name}: ${about}`);
    const started = Date.now();
    const result = await run().catch((error: unknown) => {
      console.error(error instanceof CommandError ? error.message : error);
      return 'FAILED' as const;
    });
    if (isStopping()) throw new CommandError('Stopped.');

    const skipped = typeof result === 'object' ? result.skipped : null;
    const verdict = skipped ? 'skipped' : (result ?? 'passed');
    if (result === 'FAILED' || (skipped && args.includes(NO_SKIPS))) failed.push(name);
    const detail = skipped ?? `${Math.round((Date.now() - started) / 1000)} s`;
    summary.push(`  ${String(verdict).padEnd(8)} ${name.padEnd(9)} ${detail}`);
  }

  console.log(['', 'Summary', ...summary, ''].join('\n'));
  if (failed.length > 0)
    throw new CommandError(`Not passed. Run again with: npm test -- ${failed.join(' ')}`);
}
