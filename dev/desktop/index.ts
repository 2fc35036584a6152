import { parseArgs } from 'node:util';

import { openWindow } from '../../desktop/openWindow';
import { startCompanion } from '../../desktop/startCompanion';
import { SAMPLE_ARTICLES } from '../samples/sampleArticles';
import { waitForDelay } from '../standIns/waitForDelay';
import { createStandInLanguageModel } from './createStandInLanguageModel';
import { createTemporaryDirectories } from './createTemporaryDirectories';
import { registerSimulatedDevice } from './registerSimulatedDevice';

const GENERATION_DELAY_MS = 3000;

async function launchDevCompanion(): Promise<void> {
  const { values } = parseArgs({ options: { samples: { type: 'boolean' } } });
  const { iCloudDirectory, stateDirectory, deleteDirectories } = createTemporaryDirectories();
  process.on('exit', deleteDirectories);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

  const model = createStandInLanguageModel();
  model.setRequestHandler(() => waitForDelay(GENERATION_DELAY_MS));
  const { companion, windowUrl } = await startCompanion({
    desktopName: 'Development Mac',
    model,
    iCloudDirectory,
    stateDirectory,
    onError: console.error,
  });

  if (values.samples) {
    const payload = companion.getPairingPayload();
    const device = await registerSimulatedDevice({ deviceName: 'iPhone', cloudDirectory: iCloudDirectory, payload });
    for (const article of SAMPLE_ARTICLES) await device.sendArticle(article);
  }

  console.log(`Stand-in cloud directory: ${iCloudDirectory}`);
  await openWindow(windowUrl);
}

void launchDevCompanion();
