.window {
  max-width: 1080px;
  margin: 0 auto;
  padding: 24px 24px 40px;
}

.header {
  display: flex;
  gap: 10px;
  align-items: center;
  width: fit-content;
  min-height: 56px;
  margin-bottom: 20px;
  padding: 8px 22px 8px 8px;
  border: 1px solid var(--border);
  border-radius: 28px;
  background: var(--surfaceElevated);
  box-shadow: 0 6px 16px var(--shadow);
}

.header h1 {
  flex: none;
}

.header img {
  width: 38px;
  height: 38px;
  border: 1px solid var(--accentBorder);
  border-radius: 50%;
}

.columns {
  display: grid;
  grid-template-columns: 360px minmax(0, 1fr);
  gap: 20px 24px;
  align-items: start;
}

.pairing-column {
  display: grid;
  gap: 12px;
}

.status-column {
  display: grid;
  gap: 20px;
}

.card {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surfaceCard);
}

.notice {
  display: flex;
  grid-column: 1 / -1;
  gap: 14px;
  align-items: center;
  padding: 16px;
  border-color: color-mix(in srgb, var(--warning) 40%, transparent);
}

.notice h2 {
  font-size: 17px;
  font-weight: 600;
  line-height: 25px;
}

.section-header {
  display: flex;
  justify-content: space-between;
  padding: 0 4px 8px;
  color: var(--textMuted);
  font-size: 13px;
  font-weight: 600;
  line-height: 18px;
}

.section-header h2 {
  color: inherit;
  font: inherit;
  letter-spacing: normal;
}

.rows {
  padding: 0 16px;
}

.row {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 12px 0;
}

.row + .row {
  border-top: 1px solid var(--border);
}

.row-text {
  flex: 1;
  min-width: 0;
}

.row-title {
  display: -webkit-box;
  overflow: hidden;
  color: var(--textPrimary);
  font-size: 16px;
  font-weight: 500;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.empty-state {
  display: grid;
  gap: 4px;
  align-content: center;
  justify-items: center;
  padding: 24px 16px;
  text-align: center;
  text-wrap: balance;
}

.empty-state p {
  max-width: 400px;
}

.stopped {
  display: grid;
  min-height: 60vh;
}

.privacy {
  display: flex;
  gap: 8px;
  padding: 0 4px;
}

@media (max-width: 860px) {
  .window {
    padding-inline: 16px;
  }

  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
