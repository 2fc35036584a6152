.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon.filled {
  fill: currentColor;
  stroke-width: 0.8;
}

.icon-tile,
.icon-ring {
  display: grid;
  flex: none;
  place-items: center;
  color: var(--tone, var(--accent));
}

.icon-tile {
  width: 36px;
  height: 36px;
  border-radius: 10px;
  background: color-mix(in srgb, currentColor 16%, transparent);
  font-size: 16px;
}

.icon-ring {
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  border: 2.5px solid transparent;
  border-radius: 50%;
  background:
    linear-gradient(var(--surfaceSheet), var(--surfaceSheet)) padding-box,
    linear-gradient(135deg, var(--accentGradient)) border-box;
  font-size: 21px;
}

.badge,
.button {
  display: inline-flex;
  flex: none;
  gap: 6px;
  align-items: center;
  justify-content: center;
  font: inherit;
  font-weight: 600;
  white-space: nowrap;
}

.badge {
  color: var(--tone, var(--textSecondary));
  font-size: 14px;
}

.button {
  position: relative;
  height: 44px;
  padding: 0 24px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surfaceElevated);
  color: var(--textPrimary);
  cursor: pointer;
}

.button:hover {
  box-shadow: inset 0 0 0 44px var(--border);
}

.button:active {
  opacity: 0.75;
}

.button.compact {
  height: 34px;
  padding: 0 14px;
  color: var(--tone, var(--accent));
  font-size: 14px;
}

/* Extends the target to 44 px. */
.button.compact::after {
  position: absolute;
  inset: -6px 0;
  content: '';
}

.button.primary,
.button.destructive {
  border-color: transparent;
  background: var(--accentFill);
  color: var(--textOnFill);
}

.button.destructive {
  background: var(--dangerFill);
}

.field {
  display: grid;
  gap: 8px;
  margin-top: 8px;
  color: var(--textMuted);
  font-size: 13px;
  font-weight: 600;
}

.field input {
  width: 100%;
  height: 48px;
  padding: 0 16px;
  border: 1px solid var(--track);
  border-radius: 14px;
  outline-offset: -1px;
  background: var(--surfaceElevated);
  color: var(--textPrimary);
  font-family: inherit;
  font-size: 16px;
}

.field input::placeholder {
  color: var(--textMuted);
}

.field input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

dialog {
  width: 460px;
  margin: auto;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surfaceSheet);
  box-shadow: 0 24px 64px var(--shadow);
  color: inherit;
}

dialog::backdrop {
  background: var(--scrim);
}

dialog form {
  display: grid;
  gap: 8px;
}

.dialog-actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  margin-top: 16px;
}
