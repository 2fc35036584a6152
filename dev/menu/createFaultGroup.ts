import type { DevTools } from '../DevTools';
import type { MenuGroup } from './MenuGroup';

const SLOW_SQL_DELAY_MS = 300;

const FLAG_NAMES_BY_LABEL = {
  'Storage unavailable': 'isStorageUnavailable',
  'Disk full': 'isDiskFull',
  'Hold SQL': 'isSqlHeld',
  'Hold page load': 'isPageLoadHeld',
  'Render error': 'hasRenderError',
} as const;

export function createFaultGroup({ getFaults, setFaults }: DevTools): MenuGroup {
  const faults = getFaults();
  const isSqlSlow = faults.sqlDelayMs > 0;

  return {
    title: 'Faults',
    caption: 'Storage is opened on Restart app. The render error is thrown by the page, scanner and time picker views.',
    items: [
      ...Object.entries(FLAG_NAMES_BY_LABEL).map(([label, flagName]) => ({
        label,
        isSelected: faults[flagName],
        onPress: () => setFaults({ [flagName]: !faults[flagName] }),
      })),
      {
        label: 'Slow SQL',
        isSelected: isSqlSlow,
        onPress: () => setFaults({ sqlDelayMs: isSqlSlow ? 0 : SLOW_SQL_DELAY_MS }),
      },
    ],
  };
}
