import { storeNativeShare } from '../helpers/nativeModules/nativeShareModule';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { configureAppRendering } from '../helpers/app/configureAppRendering';
import '../../index';

// index.tsx, App, the services and the adapters are real. Only what calls into native code is replaced.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-sqlite', () => jest.requireActual('../helpers/nativeModules/expoSqliteMock'));
jest.mock('expo-notifications', () => jest.requireActual('../helpers/nativeModules/expoNotificationsMock'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-camera', () => ({ CameraView: 'CameraView', Camera: {} }));
jest.mock('react-native/Libraries/Components/ToastAndroid/ToastAndroid', () => ({ default: { show: jest.fn() } }));
jest.mock('expo-linking', () => ({
  createURL: () => 'moonmark://',
  useLinkingURL: () => jest.requireActual('../helpers/nativeModules/nativeShareModule').createShareExtensionUrl('A1'),
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => ({
  ExpoFetchModule: jest
    .requireActual('../helpers/nativeModules/createNativeFetchModule')
    .createNativeFetchModule(
      `<title>Seagrass returns</title><p>${'Volunteers restored the bay by scattering seagrass seed. '.repeat(10)}</p>`,
    ),
}));
jest.mock('../../modules/on-device-model', () => ({
  onDeviceModel: {
    getAvailability: async () => 'available',
    async generateResponse(requestJson: string) {
      if (!requestJson.includes('scattering seagrass seed')) return JSON.stringify({ errorCode: 'unknown' });
      return JSON.stringify({ content: JSON.stringify({ summary: 'Seed brought the bay back.', tags: ['oceans'] }) });
    },
  },
}));

configureAppRendering();

it('saves a shared link and shows its summary through the dependencies of index.tsx', async () => {
  const [Root] = jest.mocked(registerRootComponent).mock.lastCall;
  storeNativeShare({ text: 'https://example.com/seagrass' });
  render(<Root />);

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Seed brought the bay back.')).toBeOnTheScreen();
  expect(screen.getByText('Seagrass returns')).toBeOnTheScreen();
});
