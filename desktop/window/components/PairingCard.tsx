/** @jsxImportSource hono/jsx/dom */
import { useEffect, useState } from 'hono/jsx/dom';

import { renewPairingCode } from '../companionApi';
import { formatMessage } from '../localization';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';

const COUNTDOWN_INTERVAL_MS = 250;
const STEP_KEYS = ['pairing.step.open', 'pairing.step.navigate', 'pairing.step.scan'] as const;

function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

export function PairingCard({ expiresAt }: { expiresAt: number }) {
  const [currentTime, setCurrentTime] = useState(Date.now);
  const remainingSeconds = Math.floor((expiresAt - currentTime) / 1000);
  const isExpired = remainingSeconds <= 0;

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section aria-label={formatMessage('pairing.title')}>
      <div className="section-header">
        <h2>{formatMessage('pairing.title')}</h2>
      </div>
      <div className="card pairing">
        {isExpired ? (
          <div key="expired" className="pairing-code expired" role="status">
            <EmptyState icon="clock" messagePrefix="pairing.expired" />
          </div>
        ) : (
          <div key="valid" className="pairing-code">
            <img src={`pairing-code.svg?expiresAt=${expiresAt}`} alt={formatMessage('pairing.codeLabel')} />
          </div>
        )}
        <div className="pairing-actions">
          {!isExpired && (
            <span className="badge countdown" role="timer">
              <Icon name="clock" />
              {formatMessage('pairing.countdown', { time: formatCountdown(remainingSeconds) })}
            </span>
          )}
          <button className={isExpired ? 'button primary' : 'button compact'} onClick={() => void renewPairingCode()}>
            <Icon name="refresh" />
            {formatMessage('pairing.renew')}
          </button>
        </div>
        <ol className="steps">
          {STEP_KEYS.map((key) => (
            <li key={key}>{formatMessage(key)}</li>
          ))}
        </ol>
      </div>
    </section>
  );
}
