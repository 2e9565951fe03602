import { expect, test } from '../support/fixtures';

test('size estimates of the sample map are within 25% of the chunks that the server builds', async ({
  backend,
}) => {
  const [{ cells }] = (await backend.sendRequest('GET', '/offline/areas?q=Hawker')).json().items;
  for (const tilesetIds of [['base'], ['hillshade', 'contours'], ['imagery']]) {
    const { chunks } = (
      await backend.sendRequest('POST', '/offline/manifest', { body: { tilesetIds, cells } })
    ).json();
    let estimatedBytes = 0;
    let actualBytes = 0;
    for (const { id, fingerprint, sizeBytes } of chunks) {
      estimatedBytes += sizeBytes;
      actualBytes += (await backend.sendRequest('GET', `/offline/chunks/${id}/${fingerprint}`)).rawPayload
        .length;
    }
    expect
      .soft(
        Math.abs(estimatedBytes / actualBytes - 1),
        `${tilesetIds}: estimated ${estimatedBytes}, actual ${actualBytes}`,
      )
      .toBeLessThanOrEqual(0.25);
  }
});
