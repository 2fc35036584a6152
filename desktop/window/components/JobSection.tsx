/** @jsxImportSource hono/jsx/dom */
import type { JobStatus } from '../../companion/CompanionStatus';
import { formatMessage, formatRecentTime, language } from '../localization';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Section } from './Section';

const FAILURE_BADGE = { icon: 'alert', className: 'badge danger' } as const;

const STATE_BADGES: Record<JobStatus['state'], { icon: IconName; className: string }> = {
  queued: { icon: 'clock', className: 'badge' },
  summarizing: { icon: 'sparkles', className: 'badge active' },
  done: { icon: 'check', className: 'badge success' },
  modelDeclined: FAILURE_BADGE,
  unsupportedLanguage: FAILURE_BADGE,
  modelError: FAILURE_BADGE,
};

export function JobSection({ jobs, queuedJobCount }: { jobs: JobStatus[]; queuedJobCount: number }) {
  const queueLabel = formatMessage('jobs.queuedCount', { count: queuedJobCount.toLocaleString(language) });

  return (
    <Section title={formatMessage('jobs.title')} detail={queuedJobCount > 0 ? queueLabel : ''}>
      {jobs.length === 0 && <li className="empty-state">{formatMessage('jobs.empty')}</li>}
      {jobs.map(({ jobId, title, deviceName, state, updatedAt }) => (
        <Row key={jobId} title={title} detail={`${deviceName} · ${formatRecentTime(updatedAt)}`}>
          <span className={STATE_BADGES[state].className}>
            <Icon name={STATE_BADGES[state].icon} />
            {formatMessage(`jobs.state.${state}`)}
          </span>
        </Row>
      ))}
    </Section>
  );
}
