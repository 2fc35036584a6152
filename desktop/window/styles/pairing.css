.pairing {
  display: grid;
  grid-template-columns: minmax(0, 310px);
  gap: 16px;
  justify-content: center;
  padding: 24px;
  border-color: var(--accentBorder);
}

.pairing-code {
  display: grid;
  aspect-ratio: 1;
  padding: 3px;
  border-radius: 24px;
  background: linear-gradient(135deg, var(--accentGradient));
}

.pairing-code img {
  width: 100%;
  aspect-ratio: 1;
  border-radius: 21px;
  background: var(--fixedLight);
}

.pairing-code.expired {
  border: 1px solid var(--border);
  background: var(--surfaceSheet);
}

.pairing-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
}

.pairing-actions .primary {
  flex: 1;
}

.countdown {
  font-variant-numeric: tabular-nums;
}

.steps {
  display: grid;
  gap: 12px;
  padding-top: 18px;
  border-top: 1px solid var(--border);
  counter-reset: step;
  text-wrap: balance;
}

.steps li {
  display: flex;
  gap: 12px;
  counter-increment: step;
}

.steps li::before {
  flex: none;
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: var(--accentTint);
  color: var(--accent);
  content: counter(step);
  font-size: 12px;
  font-weight: 700;
  text-align: center;
}
