/**
 * @jest-environment ./__tests__/support/TimeZoneEnvironment.cjs
 * @jest-environment-options {"timeZone": "Asia/Seoul"}
 */
import { defineDateTests } from './defineDateTests.js';

defineDateTests({ winterOffset: '+09:00', summerOffset: '+09:00' });
