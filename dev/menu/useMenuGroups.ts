import { useEffect, useState } from 'react';
import type { DevTools } from '../DevTools';
import { createLibraryGroup, createShareGroups } from './contentGroups';
import { createDesktopGroups } from './createDesktopGroups';
import { createFaultGroup } from './createFaultGroup';
import { loadDeviceGroups } from './loadDeviceGroups';
import type { MenuGroup, MenuItem } from './MenuGroup';

async function loadMenuGroups(devTools: DevTools): Promise<MenuGroup[]> {
  return [
    createLibraryGroup(devTools),
    ...createShareGroups(devTools),
    ...(await loadDeviceGroups(devTools)),
    ...createDesktopGroups(devTools),
    createFaultGroup(devTools),
  ];
}

/** Reads the stand-ins on mount and after each choice. Calls `onClose` when a command succeeds. */
export function useMenuGroups(devTools: DevTools, onClose: () => void) {
  const [groups, setGroups] = useState<MenuGroup[]>([]);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    void loadMenuGroups(devTools).then(setGroups);
  }, [devTools]);

  async function pressItem(item: MenuItem): Promise<void> {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await item.onPress();
      if (item.isSelected === undefined) onClose();
      else setGroups(await loadMenuGroups(devTools));
    } catch (error) {
      setErrorMessage(`${item.label} failed. ${String(error)}`);
    } finally {
      setIsBusy(false);
    }
  }

  return { groups, isBusy, errorMessage, pressItem };
}
