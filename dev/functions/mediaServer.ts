import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { PORTS } from '../addresses';
import { getMediaFilePath } from './diskMediaStore';

/** Serves the URLs of the disk MediaStore. */
export async function startMediaServer(host: string, port = PORTS.media): Promise<Server> {
  const server = createServer((request, response) => {
    readFile(getMediaFilePath(request.url ?? '')).then(
      (bytes) => response.writeHead(200, { 'content-type': 'image/jpeg' }).end(bytes),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(port, host), 'listening');
  return server;
}
