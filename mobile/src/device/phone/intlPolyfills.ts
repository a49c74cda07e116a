// Hermes has no Intl.PluralRules, without which i18next applies English plural rules to every language.
// Its polyfill needs Intl.Locale, which Hermes also lacks, to match a tag such as es-MX.
import "@formatjs/intl-locale/polyfill-force.js";
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/es.js";
