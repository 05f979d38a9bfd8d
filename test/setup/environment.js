const { TestEnvironment } = require('jest-environment-node');

/** Gives tests the real `process.env`. Node ignores an assignment to `TZ` in Jest's copy of it. */
module.exports = class RealProcessEnvEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.process.env = process.env;
  }
};
