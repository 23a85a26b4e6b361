#!/usr/bin/env node
// Serves the built web app on loopback.
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';

import sirv from 'sirv';

// A browser keeps data per address, so the default port never wanders.
const port = Number(process.env.PORT || 8321);
if (!Number.isInteger(port) || port < 0 || port > 65535) {
  console.error(`PORT must be a number from 0 to 65535, not "${process.env.PORT}".`);
  process.exit(2);
}

const files = sirv(fileURLToPath(new URL('../dist', import.meta.url)), {
  single: true,
  dev: true,
  etag: true,
});
const server = createServer(files);
server.on('error', (error) => {
  console.error(
    error.code === 'EADDRINUSE' ? `Port ${port} is in use. Set PORT to another one.` : error.message,
  );
  process.exit(1);
});
server.listen(port, '127.0.0.1', () => {
  console.log(`Safe Spending is at http://127.0.0.1:${server.address().port}`);
});
