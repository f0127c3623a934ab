import { randomUUID } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import { createS3MediaStore } from '../../src/integrations/s3MediaStore';
import { defineMediaStoreContract } from './mediaStoreContract';

function requireVariable(name: string) {
  if (!process.env[name]) throw new Error(`The environment variable ${name} is not set`);
  return process.env[name];
}

const settings = {
  endpoint: requireVariable('TEST_S3_ENDPOINT'),
  accessKeyId: requireVariable('TEST_S3_ACCESS_KEY_ID'),
  secretAccessKey: requireVariable('TEST_S3_SECRET_ACCESS_KEY'),
  region: process.env.TEST_S3_REGION ?? 'us-east-1',
  bucket: `drehpunkt-test-${randomUUID()}`,
};
const store = createS3MediaStore(settings);

async function sendBucketRequest(method: 'PUT' | 'DELETE') {
  const client = new AwsClient({ ...settings, service: 's3' });
  const response = await client.fetch(new URL(`/${settings.bucket}`, settings.endpoint), { method });
  if (!response.ok) throw new Error(`${method} of bucket ${settings.bucket} failed with status ${response.status}`);
}

beforeAll(() => sendBucketRequest('PUT'));
afterAll(() => sendBucketRequest('DELETE'));

defineMediaStoreContract(() => store);

it('returns a URL that expires after an hour', async () => {
  const url = new URL(await store.getUrl('photos/a.jpg'));

  expect(url.searchParams.get('X-Amz-Expires')).toBe('3600');
});

it('rejects an upload with a wrong secretAccessKey', async () => {
  const misconfiguredStore = createS3MediaStore({ ...settings, secretAccessKey: 'wrong' });

  const upload = misconfiguredStore.upload({ bytes: Buffer.from('photo'), contentType: 'image/jpeg' }, 'photos/a.jpg');

  await expect(upload).rejects.toThrow('failed with status 403');
});
