import { afterAll, beforeAll, expect, test } from 'vitest';
import { ROUTES } from '../src/http/routes';
import { Client, startEmptyServer, type TestServer } from './support';

let server: TestServer;
beforeAll(async () => void (server = await startEmptyServer()));
afterAll(() => server.stop());

test('the OpenAPI document describes every route', async () => {
  const { paths } = await new Client(server).get('/openapi.json');
  for (const { method, path } of ROUTES)
    expect(paths[path.replace(':id', '{id}')]).toHaveProperty(method.toLowerCase());
  const { required, properties } = paths['/audits'].post.requestBody.content['application/json'].schema;
  expect(required).toContain('scheduledDate');
  expect(properties.questions.items.properties.section.type).toEqual(['string', 'null']);
});
