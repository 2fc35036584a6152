import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

/** Prepares a test file that renders the whole App. */
export function configureAppRendering() {
  configure({ asyncUtilTimeout: 20_000 });
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

  beforeEach(() => {
    // The pipeline and the queries update the screens between a test's steps, as on a phone, and so outside act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  });
}
