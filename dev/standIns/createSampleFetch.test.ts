import { createSampleFetch } from './createSampleFetch';
import { createStandInNetwork } from './createStandInNetwork';

it('passes a URL outside the sample hosts to fallbackFetch', async () => {
  const sampleFetch = createSampleFetch(createStandInNetwork(), async (url) => new Response(`fallback for ${url}`));

  const response = await sampleFetch('https://other.example/a', {});

  expect(await response.text()).toBe('fallback for https://other.example/a');
});

it('rejects a sample URL while offline', async () => {
  const network = createStandInNetwork();
  const sampleFetch = createSampleFetch(network, jest.fn());

  network.setOnline(false);

  await expect(sampleFetch('https://slowkitchen.example/cold-dough', {})).rejects.toThrow('offline');
});
