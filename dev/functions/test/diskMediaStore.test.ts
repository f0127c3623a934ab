import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { defineMediaStoreContract } from '@drehpunkt/functions/test/media/mediaStoreContract';
import { LOOPBACK_HOST } from '../../addresses';
import { createDiskMediaStore } from '../diskMediaStore';
import { startMediaServer } from '../mediaServer';

let server;

beforeAll(async () => {
  process.env.DREHPUNKT_DATA_DIRECTORY = await mkdtemp(path.join(tmpdir(), 'drehpunkt-media-'));
  server = await startMediaServer(LOOPBACK_HOST, 0);
});

afterAll(async () => {
  server.close();
  await rm(process.env.DREHPUNKT_DATA_DIRECTORY, { recursive: true });
});

defineMediaStoreContract(() => createDiskMediaStore(server.address().port));
