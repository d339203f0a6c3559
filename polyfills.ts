// Hermes lacks Intl.PluralRules.
import 'intl-pluralrules';

import { noop } from 'es-toolkit/function/noop';

// three's CommonJS build calls process.emitWarning while loading, and React Native does not define it.
if (!process.emitWarning) process.emitWarning = noop;

// Hermes lacks FinalizationRegistry, which three's renderer constructs. The standard allows a registry that never
// calls back, and three needs the callback only for resources that were not disposed.
globalThis.FinalizationRegistry ??= class {
    readonly [Symbol.toStringTag] = 'FinalizationRegistry';
    register = noop;
    unregister = () => false;
};
