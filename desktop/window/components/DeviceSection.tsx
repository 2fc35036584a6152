/** @jsxImportSource hono/jsx/dom */
import { useState } from 'hono/jsx/dom';

import type { DeviceStatus } from '../../companion/CompanionStatus';
import { removeDevice } from '../companionApi';
import { formatDate, formatMessage } from '../localization';
import { Dialog } from './Dialog';
import { EmptyState } from './EmptyState';
import { Row } from './Row';
import { Section } from './Section';

function describeDevice({ cloudKind, pairedAt, isUnpaired }: DeviceStatus): string {
  if (isUnpaired) return formatMessage('devices.unpaired');
  return `${formatMessage(`${cloudKind}.title`)} · ${formatMessage('devices.pairedOn', { date: formatDate(pairedAt) })}`;
}

export function DeviceSection({ devices }: { devices: DeviceStatus[] }) {
  const [selectedDevice, setSelectedDevice] = useState<DeviceStatus | null>(null);

  return (
    <div>
      <Section title={formatMessage('devices.title')}>
        {devices.length === 0 && (
          <li>
            <EmptyState icon="phone" messagePrefix="devices.empty" />
          </li>
        )}
        {devices.map((device) => (
          <Row key={device.deviceId} icon="phone" title={device.name} detail={describeDevice(device)}>
            <button
              className="button compact danger"
              aria-label={formatMessage('devices.removeLabel', { name: device.name })}
              onClick={() => setSelectedDevice(device)}
            >
              {formatMessage('devices.remove')}
            </button>
          </Row>
        ))}
      </Section>
      {selectedDevice && (
        <Dialog
          title={formatMessage('devices.confirm.title', { name: selectedDevice.name })}
          description={formatMessage('devices.confirm.body')}
          submitLabel={formatMessage('devices.remove')}
          submitVariant="destructive"
          onSubmit={() => removeDevice(selectedDevice.deviceId).then(() => true)}
          onClose={() => setSelectedDevice(null)}
        />
      )}
    </div>
  );
}
