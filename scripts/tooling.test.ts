import { mkdtempSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { refresh } from './freshness';
import { runNode } from './processes';
import { runSteps } from './steps';

let printed;
beforeEach(() => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  printed = vi.spyOn(console, 'log').mockImplementation(() => {});
});
afterEach(() => vi.restoreAllMocks());

describe('a build target', () => {
  let folder, source, product, make;
  const build = () => refresh({ name: 'x', doing: '', inputs: [source], outputs: [product], make }, folder);

  beforeEach(async () => {
    folder = mkdtempSync(join(tmpdir(), 'campus-build-')).replaceAll('\\', '/');
    [source, product] = [`${folder}/source`, `${folder}/product`];
    make = vi.fn(async () => writeFileSync(product, 'made'));
    writeFileSync(source, 'one');
    await build();
  });
  afterEach(() => rmSync(folder, { recursive: true }));

  it.each([
    ['is kept when its input is only touched', () => utimesSync(source, 1, 1), 1],
    ['is made again when its input changes', () => writeFileSync(source, 'two'), 2],
    ['is made again when its output is gone', () => rmSync(product), 2],
    ['is made again when its output is cut short', () => writeFileSync(product, 'ma'), 2],
  ])('%s', async (_, change, times) => {
    change();
    await build();
    expect(make).toHaveBeenCalledTimes(times);
  });

  it('is made again after a failure', async () => {
    writeFileSync(source, 'two');
    make.mockRejectedValueOnce(new Error('broken'));
    await expect(build()).rejects.toThrow('broken');
    await build();
    expect(make).toHaveBeenCalledTimes(3);
  });
});

describe('the steps of npm test', () => {
  const steps = {
    bad: { about: '', run: () => runNode('bad', ['-e', 'process.exit(3)']) },
    good: { about: '', run: () => runNode('good', ['-e', '']) },
    absent: { about: '', run: async () => ({ skipped: 'Install it.' }) },
  };

  it('go on past a failure, sum up, and fail', async () => {
    await expect(runSteps(steps, [])).rejects.toThrow(/npm test -- bad$/);
    expect(printed.mock.lastCall[0]).toMatch(
      /FAILED +bad.*\n +passed +good.*\n +skipped +absent +Install it/,
    );
  });

  it('run only those named, and fail on a skip only when told to', async () => {
    await expect(runSteps(steps, ['good', 'absent'])).resolves.toBeUndefined();
    await expect(runSteps(steps, ['good', 'absent', '--no-skips'])).rejects.toThrow(/npm test -- absent$/);
  });

  it('refuse an unknown name', async () => {
    await expect(runSteps(steps, ['god'])).rejects.toThrow('No step is called god. Use: bad, good, absent.');
  });
});
