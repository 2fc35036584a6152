import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../ui/AppText';
import { FloatingFooter } from '../ui/FloatingFooter';
import { FloatingPill } from '../ui/FloatingPill';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { AddLinkButton } from './AddLinkButton';

const TABS = [
  { routeName: 'Home', labelKey: 'tabs.home', icon: 'bookmark' },
  { routeName: 'Library', labelKey: 'tabs.library', icon: 'library' },
  { routeName: 'Categories', labelKey: 'tabs.categories', icon: 'grid' },
  { routeName: 'Settings', labelKey: 'tabs.settings', icon: 'settings' },
] as const;

const WIDTH_WITHOUT_LABEL = 293;
const MAX_LABEL_WIDTH = 76;

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isFocused = useIsFocused();
  const hasLabelSpace = width >= WIDTH_WITHOUT_LABEL + MAX_LABEL_WIDTH * fontScale;

  function selectTab(routeName: string) {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // useScrollToTop listens for this event on the selected tab.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <FloatingFooter>
      <FloatingPill role="tablist" aria-hidden={!isFocused} className="mr-1.5 shrink">
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => selectTab(routeName)}
              className={clsx(
                'h-12 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full',
                isSelected ? 'bg-accent-tint px-3.5' : 'w-12 shrink',
              )}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={22}
                color={isSelected ? 'accent' : 'textMuted'}
              />
              {isSelected && hasLabelSpace && (
                <AppText variant="chip" color="accent">
                  {t(labelKey)}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </FloatingPill>
      <FloatingPill aria-hidden={!isFocused}>
        <AddLinkButton />
      </FloatingPill>
    </FloatingFooter>
  );
}
