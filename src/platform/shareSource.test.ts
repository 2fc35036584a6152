import {
  createShareExtensionUrl,
  emitNativeShare,
  storeNativeShare,
} from '../../test/helpers/nativeModules/nativeShareModule';
import { renderHook } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { BackHandler, Platform, ToastAndroid } from 'react-native';
import { shareSource } from './shareSource';

jest.mock('expo-linking', () => ({ useLinkingURL: jest.fn(), createURL: () => 'moonmark://' }));
jest.mock('react-native/Libraries/Components/ToastAndroid/ToastAndroid', () => ({
  default: { SHORT: 0, show: jest.fn() },
}));

function renderShareHook(linkingUrl = createShareExtensionUrl('A1')) {
  jest.mocked(useLinkingURL).mockReturnValue(Platform.OS === 'ios' ? linkingUrl : null);
  const onShare = jest.fn();
  return { onShare, ...renderHook(() => shareSource.useIncomingShares((share) => onShare(share))) };
}

beforeEach(() => {
  jest.clearAllMocks();
  storeNativeShare(null);
});

it('delivers the share that launched the app', () => {
  storeNativeShare({ text: 'https://example.com/a', meta: { title: 'Tea' } });

  const { onShare } = renderShareHook();

  expect(onShare.mock.calls).toEqual([[{ text: 'https://example.com/a', title: 'Tea' }]]);
});

it('does not deliver a share again after a remount', () => {
  storeNativeShare({ text: 'https://example.com/a' });
  renderShareHook().unmount();

  const { onShare } = renderShareHook();

  expect(onShare).not.toHaveBeenCalled();
});

it('delivers two shares that arrive with no render between them', () => {
  const { onShare } = renderShareHook();

  emitNativeShare({ text: 'https://example.com/a' });
  emitNativeShare({ text: 'https://example.com/b' });

  expect(onShare.mock.calls.map(([share]) => share.text)).toEqual(['https://example.com/a', 'https://example.com/b']);
});

it.each(['https://ja.example.com/wiki/東京', 'https://example.com/wiki/Go_(game)', 'Read this\nhttps://example.com/a'])(
  'delivers %j unchanged',
  (text) => {
    const { onShare } = renderShareHook();

    emitNativeShare({ text, meta: { title: ' ' } });

    expect(onShare).toHaveBeenCalledWith({ text, title: null });
  },
);

it('prefers documentUrl to the base URI that Safari reports', () => {
  const { onShare } = renderShareHook();
  const meta = JSON.stringify({ title: 'Tea', documentUrl: 'https://example.com/tea' });

  emitNativeShare(JSON.stringify({ weburls: [{ url: 'https://example.com/', meta }] }));

  expect(onShare).toHaveBeenCalledWith({ text: 'https://example.com/tea', title: 'Tea' });
});

it('delivers a share without text as an empty string', () => {
  const { onShare } = renderShareHook();

  emitNativeShare({ text: null, meta: { title: null } });

  expect(onShare).toHaveBeenCalledWith({ text: '', title: null });
});

if (Platform.OS === 'ios') {
  it('delivers a share when the extension opens the running app', () => {
    const { onShare, rerender } = renderShareHook();
    storeNativeShare(JSON.stringify({ text: 'https://example.com/b' }));
    jest.mocked(useLinkingURL).mockReturnValue(createShareExtensionUrl('B2'));

    rerender({});

    expect(onShare.mock.calls).toEqual([[{ text: 'https://example.com/b', title: null }]]);
  });

  it('does not pass a URL without a fragment to the native module', () => {
    renderShareHook('moonmark://dataUrl=moonmarkShareKey');

    expect(ShareIntentModule?.getShareIntent).not.toHaveBeenCalled();
  });

  it('cannot return to the source app', () => {
    expect(shareSource.returnToSourceApp).toBeNull();
  });
} else {
  it('returns to the source app with a system toast', () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();

    shareSource.returnToSourceApp?.('Saved');

    expect(ToastAndroid.show).toHaveBeenCalledWith('Saved', ToastAndroid.SHORT);
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}
