import { exitWithUsage, parseCommandLine, parseSeed } from '@/scripts/commandLine';

const USAGE = 'command [--json]';
const OPTIONS = { json: { type: 'boolean' } } as const;

beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(process, 'exit').mockImplementation((code) => {
        throw new Error(`exit code ${code}`);
    });
});

afterEach(() => jest.restoreAllMocks());

it('prints the reason above the usage and exits with code 2', () => {
    expect(() => exitWithUsage(USAGE, 'Missing path')).toThrow('exit code 2');
    expect(console.error).toHaveBeenCalledWith('Missing path\nUsage: command [--json]');
});

it('returns the value of a known option', () => {
    expect(parseCommandLine(USAGE, { args: ['--json'], options: OPTIONS }).values.json).toBe(true);
});

it('names an unknown option', () => {
    expect(() => parseCommandLine(USAGE, { args: ['--xml'], options: OPTIONS })).toThrow('exit code 2');
    expect(console.error).toHaveBeenCalledWith(expect.stringContaining("Unknown option '--xml'"));
});

it('names a seed that is not an integer', () => {
    expect(() => parseSeed(USAGE, '1.5')).toThrow('exit code 2');
    expect(console.error).toHaveBeenCalledWith(expect.stringContaining('got 1.5'));
});
