/** @jsxImportSource hono/jsx/dom */
import { useEffect, useSyncExternalStore } from 'hono/jsx/dom';

import type { CompanionStatus } from '../../companion/CompanionStatus';
import { refreshStatus, windowStore } from '../companionApi';
import { listNotices } from '../listNotices';
import { formatMessage } from '../localization';
import { DeviceSection } from './DeviceSection';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { JobSection } from './JobSection';
import { Notice } from './Notice';
import { PairingCard } from './PairingCard';
import { StatusSection } from './StatusSection';

const STATUS_INTERVAL_MS = 1000;

function StoppedView() {
  return (
    <main className="stopped" role="alert">
      <EmptyState icon="moon" messagePrefix="stopped" />
    </main>
  );
}

function RunningView({ status, hasActionFailed }: { status: CompanionStatus; hasActionFailed: boolean }) {
  return (
    <main className="columns">
      {hasActionFailed && <Notice name="actionFailed" />}
      {listNotices(status).map((name) => (
        <Notice key={name} name={name} />
      ))}
      <div className="pairing-column">
        <PairingCard expiresAt={status.pairingCodeExpiresAt} />
        <p className="metadata privacy">
          <Icon name="lock" />
          {formatMessage('privacy')}
        </p>
      </div>
      <div className="status-column">
        <StatusSection status={status} />
        <DeviceSection devices={status.devices} />
        <JobSection jobs={status.recentJobs} queuedJobCount={status.queuedJobCount} />
      </div>
    </main>
  );
}

export function CompanionWindow() {
  const { status, isDisconnected, hasActionFailed } = useSyncExternalStore(windowStore.subscribe, windowStore.getState);

  useEffect(() => {
    void refreshStatus();
    const timer = setInterval(() => void refreshStatus(), STATUS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="window">
      <header className="header">
        <img src="icon.svg" alt="" />
        <h1>Moonmark</h1>
        <span className="metadata">{status?.desktopName}</span>
      </header>
      {isDisconnected && <StoppedView />}
      {!isDisconnected && status && <RunningView status={status} hasActionFailed={hasActionFailed} />}
    </div>
  );
}
