import type { INestApplicationContext } from '@nestjs/common';
import sharp from 'sharp';

import { UploadsService } from '../../src/uploads/uploads.service.js';
import { FIGURE_URL_PATTERN } from './content/figures.js';
import { getRequired } from './get-required.js';

/** 1.5 pixels per SVG unit: sharp text, at a size that suits an option row. */
const FIGURE_DENSITY_DPI = 108;

/** Maps each figure's data URL to the URL of its upload. */
export async function uploadFigures(
  app: INestApplicationContext,
  sources: string[],
): Promise<Map<string, string>> {
  const uploadUrls = new Map<string, string>();
  for (const [dataUrl, base64 = ''] of sources.join().matchAll(FIGURE_URL_PATTERN)) {
    if (!uploadUrls.has(dataUrl)) {
      const svg = Buffer.from(base64, 'base64');
      const png = await sharp(svg, { density: FIGURE_DENSITY_DPI }).png().toBuffer();
      const { url } = await app.get(UploadsService).storeImage(png, null);
      uploadUrls.set(dataUrl, url);
    }
  }
  return uploadUrls;
}

export function replaceFigureUrls(source: string, uploadUrls: Map<string, string>): string {
  return source.replace(FIGURE_URL_PATTERN, (dataUrl) => getRequired(uploadUrls, dataUrl));
}
