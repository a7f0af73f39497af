import type { HttpsFunction } from 'firebase-functions/v2/https';

export type WebRequest = Parameters<HttpsFunction>[0];
export type WebResponse = Parameters<HttpsFunction>[1];
