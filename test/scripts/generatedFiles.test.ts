import { execFileSync } from 'node:child_process';

it('keeps the generated files current', () => {
    // Rendering is many times slower inside Jest's sandbox, so the generator compares in its own process.
    const output = execFileSync(
        process.execPath,
        [require.resolve('tsx/cli'), 'scripts/generateAssets.ts', '--list-outdated'],
        { encoding: 'utf8' },
    );

    expect(output).toBe('');
});
