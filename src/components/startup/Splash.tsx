import { Image, View } from 'react-native';
import splashIcon from '../../../assets/splash-icon.png';
import { StartupShell } from './StartupShell';

/** Equal to the native splash image's width in app.config.ts. */
const ICON_SIZE = 96;

export function Splash() {
  return (
    <StartupShell>
      <View className="grow items-center justify-center">
        <Image source={splashIcon} style={{ width: ICON_SIZE, height: ICON_SIZE }} fadeDuration={0} aria-hidden />
      </View>
    </StartupShell>
  );
}
