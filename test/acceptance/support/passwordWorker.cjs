// The server's password worker at bcrypt's lowest cost. backend/tests/bcryptHasher.test.ts checks the real cost.
const { compareDigest, hashDigest } = require("../../../dev/passwordWorker.cjs");

const MIN_BCRYPT_COST = 4;

exports.compareDigest = compareDigest;
exports.hashDigest = (task) => hashDigest({ ...task, cost: MIN_BCRYPT_COST });
