import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { SEAGRASS_ARTICLE } from '../../dev/samples/articles/englishArticles';
import { launchAppWithArticle } from '../helpers/app/storedArticles';
import { openArticle, pressButton } from '../helpers/app/userActions';

function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function openBrowser(canGoBack) {
  const app = await launchAppWithArticle();
  await openArticle(SEAGRASS_ARTICLE.title);
  await pressButton('Open full text');
  await screen.findByTestId('page-view');
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());

  const { ref, onNavigate } = screen.UNSAFE_getByType(app.views.PageView).props;
  act(() => onNavigate({ url: SEAGRASS_ARTICLE.url, canGoBack, canGoForward: false }));
  return jest.spyOn(ref.current, 'goBack');
}

it('closes the top sheet and keeps the screen under it', async () => {
  await launchAppWithArticle();
  await openArticle(SEAGRASS_ARTICLE.title);
  await pressButton('Add tag');

  pressHardwareBack();

  expect(await screen.findByRole('button', { name: 'Open full text' })).toBeOnTheScreen();
});

it('goes back in the web view while it has history', async () => {
  const goBack = await openBrowser(true);

  pressHardwareBack();

  expect(goBack).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('page-view')).toBeOnTheScreen();
});

it('leaves the browser when the web view has no history', async () => {
  await openBrowser(false);

  pressHardwareBack();

  expect(await screen.findByRole('button', { name: 'Open full text' })).toBeOnTheScreen();
});
