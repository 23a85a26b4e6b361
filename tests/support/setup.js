const fc = require('fast-check');

const { clearScratch } = require('./scratch');

fc.configureGlobal({ seed: 20270106 });
afterEach(clearScratch);

// What Hermes lacks, so that a test fails before a phone does. Each test file has its own globals.
delete Array.prototype.toSorted;
delete globalThis.Temporal;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.Locale;
delete Intl.NumberFormat.prototype.formatToParts;
