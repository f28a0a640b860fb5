import sharp, { type Sharp } from 'sharp';
import type { Test } from 'supertest';

import type { ApiClient } from './api-client.js';

export function createImage(width: number, height: number, background: string = 'red'): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function uploadImage(client: ApiClient, bytes: Buffer): Test {
  return client.post('/uploads').attach('file', bytes, 'figure.png');
}
