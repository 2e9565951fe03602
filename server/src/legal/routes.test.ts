import { expect, it, onTestFinished } from 'vitest';
import { createTestServer } from '../testing/test-server';

async function fetchPages(environment) {
  const server = await createTestServer({ environment });
  onTestFinished(server.close);
  return Promise.all(['/privacy', '/terms'].map((url) => server.sendRequest('GET', url)));
}

it('serves both pages signed out, with OPERATOR_NAME and OPERATOR_CONTACT escaped', async () => {
  const pages = await fetchPages({
    OPERATOR_NAME: 'Dust & Diesel',
    OPERATOR_CONTACT: 'Help <help@example.com>',
  });
  for (const { statusCode, headers, body } of pages) {
    expect([statusCode, headers['content-type']]).toEqual([200, 'text/html; charset=utf-8']);
    expect(body).toContain('Dust &amp; Diesel');
    expect(body).toContain('Help &lt;help@example.com&gt;');
  }
});

it('omits the contact section without the settings, and links to account deletion on the web', async () => {
  const [{ body }] = await fetchPages({});
  expect(body).not.toMatch(/Contact|undefined|null/);
  expect(body).toMatch(/id="delete-account".*href="\/app\/account".*Delete account/s);
});
