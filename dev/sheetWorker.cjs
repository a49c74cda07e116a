// Worker threads do not inherit the TypeScript loader of the main thread.
require("tsx/cjs");

module.exports = require("../backend/src/sheets/sheetWorker.ts");
