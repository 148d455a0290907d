import { FUNCTIONS_REGION } from './appConstants.js';

/** Every function can run a job, and one over thousands of records may outlast the default 60 s. */
export const FUNCTION_OPTIONS = { region: FUNCTIONS_REGION, timeoutSeconds: 540 };
