/** The game's console, which writes to the content log. */
declare const console: { warn: (...values: unknown[]) => void };
