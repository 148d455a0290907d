const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs a test file in the `timeZone` of its `@jest-environment-options`. A test cannot select the
 * zone itself, because Jest gives it a copy of process.env.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = config.projectConfig.testEnvironmentOptions.timeZone;
    this.previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  }

  async setup() {
    await super.setup();
    process.env.TZ = this.timeZone;
  }

  async teardown() {
    process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
