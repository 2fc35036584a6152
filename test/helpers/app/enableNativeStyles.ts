import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Makes the calling test file resolve `className` as a phone does. By default NativeWind is inactive under Jest. */
export function enableNativeStyles() {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'src/theme/global.css', '--no-autoprefixer'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });

  beforeEach(() => {
    setupAllComponents();
    registerCSS(css, { inlineRem: 16 });
  });
}
