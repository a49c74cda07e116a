import { avoidMidnight } from "./midnight";

// Jest awaits a setup file's function before it loads the test file.
module.exports = avoidMidnight;
