/**
 * @jest-environment ./__tests__/support/TimeZoneEnvironment.cjs
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import { defineDateTests } from './defineDateTests.js';

defineDateTests({ winterOffset: '-08:00', summerOffset: '-07:00' });
