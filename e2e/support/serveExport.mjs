// Serves the web export of the dev entry. Usage: node serveExport.mjs APP_PORT API_PORT
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import serveStatic from 'serve-static';

const [appPort, apiPort] = process.argv.slice(2).map(Number);
const exportDirectory = fileURLToPath(new URL('../../frontend/dev/dist', import.meta.url));
const serveFile = serveStatic(exportDirectory, { index: false });

/** Every route is the same page. frontend/dev/devApiUrl.ts reads the added tag. */
async function servePage(response) {
  const html = await readFile(join(exportDirectory, 'index.html'), 'utf8');
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.end(html.replace('<head>', `<head><meta name="api-port" content="${apiPort}">`));
}

createServer((request, response) => {
  serveFile(request, response, () => {
    servePage(response).catch((error) => response.writeHead(500).end(error.message));
  });
}).listen(appPort, '127.0.0.1');
