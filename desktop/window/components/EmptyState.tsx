/** @jsxImportSource hono/jsx/dom */
import { formatMessage } from '../localization';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  messagePrefix: 'stopped' | 'pairing.expired' | 'devices.empty';
}

export function EmptyState({ icon, messagePrefix }: EmptyStateProps) {
  return (
    <div className="empty-state">
      <span className="icon-ring">
        <Icon name={icon} />
      </span>
      <h3>{formatMessage(`${messagePrefix}.title`)}</h3>
      <p>{formatMessage(`${messagePrefix}.body`)}</p>
    </div>
  );
}
