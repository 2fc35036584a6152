/** @jsxImportSource hono/jsx/dom */
import { useState } from 'hono/jsx/dom';

import type { CloudStatus, CompanionStatus, ModelStatus } from '../../companion/CompanionStatus';
import { formatMessage } from '../localization';
import { Row } from './Row';
import { Section } from './Section';
import { SyncedDirectoryDialog } from './SyncedDirectoryDialog';

function StatusBadge({ status }: { status: ModelStatus | CloudStatus }) {
  if (status === 'notSet') return null;
  return (
    <span className={status === 'available' ? 'badge success' : 'badge warning'}>
      {formatMessage(`status.${status}`)}
    </span>
  );
}

export function StatusSection({ status }: { status: CompanionStatus }) {
  const { modelStatus, cloudStatuses, syncedDirectory } = status;
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <div>
      <Section title={formatMessage('status.title')}>
        <Row icon="sparkles" title={formatMessage('model.title')} detail={formatMessage('model.detail')}>
          <StatusBadge status={modelStatus} />
        </Row>
        <Row icon="cloud" title={formatMessage('iCloud.title')} detail={formatMessage('iCloud.detail')}>
          <StatusBadge status={cloudStatuses.iCloud} />
        </Row>
        <Row
          icon="folder"
          title={formatMessage('synced.title')}
          detail={syncedDirectory ?? formatMessage('synced.detail')}
        >
          <StatusBadge status={cloudStatuses.synced} />
          <button className="button compact" onClick={() => setIsDialogOpen(true)}>
            {formatMessage(syncedDirectory === null ? 'synced.choose' : 'synced.change')}
          </button>
        </Row>
      </Section>
      {isDialogOpen && (
        <SyncedDirectoryDialog syncedDirectory={syncedDirectory} onClose={() => setIsDialogOpen(false)} />
      )}
    </div>
  );
}
