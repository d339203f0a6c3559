// Hermes lacks Intl.Locale, Intl.PluralRules and Intl.RelativeTimeFormat. Forcing the polyfills makes Node and
// Chromium run the same code as a phone.
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-relativetimeformat/polyfill-force.js';
import '@formatjs/intl-relativetimeformat/locale-data/en.js';
