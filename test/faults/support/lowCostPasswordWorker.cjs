// Copied into a build, whose own worker it runs at bcrypt's lowest cost.
const { compareDigest, hashDigest } = require("./builtPasswordWorker.js");

const MIN_BCRYPT_COST = 4;

exports.compareDigest = compareDigest;
exports.hashDigest = (task) => hashDigest({ ...task, cost: MIN_BCRYPT_COST });
