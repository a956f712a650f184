// A test's `process.env` is a copy, so only its environment can change the time zone.
const { TestEnvironment } = require("jest-environment-node");

module.exports = class ZoneEnvironment extends TestEnvironment {
  homeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    if (this.homeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.homeZone;
    await super.teardown();
  }
};
