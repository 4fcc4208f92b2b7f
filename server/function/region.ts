/** Seoul. */
export const REGION = 'asia-northeast3';
