// Hermes lacks Intl.PluralRules.
import 'intl-pluralrules';

// three's CommonJS build calls process.emitWarning while loading, and React Native does not define it.
if (!process.emitWarning) process.emitWarning = () => undefined;
