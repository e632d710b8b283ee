const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setTimeZone`, since the `process.env` that they see is a copy, and Node does not watch it. */
module.exports = class extends TestEnvironment {
  ownZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
  }

  async teardown() {
    if (this.ownZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.ownZone;
    await super.teardown();
  }
};
