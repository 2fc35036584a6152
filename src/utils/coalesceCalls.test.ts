import { coalesceCalls } from './coalesceCalls';
import { yieldToEventLoop } from './yieldToEventLoop';

it('runs once more for any number of calls made during a run', async () => {
  const operation = jest.fn(async () => undefined);
  const requestRun = coalesceCalls(operation);

  for (let index = 0; index < 5; index++) requestRun();
  await yieldToEventLoop();

  expect(operation).toHaveBeenCalledTimes(2);
});
