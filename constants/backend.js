/** Must equal the region that functions/ deploys to. */
export const FUNCTIONS_REGION = 'asia-northeast3';
