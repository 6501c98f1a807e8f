.system-backdrop {
  position: fixed;
  inset: 0;
  z-index: 50;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 40%);
}

.system-dialog {
  display: grid;
  gap: 8px;
  box-sizing: border-box;
  width: 300px;
  padding: 20px 16px 16px;
  border-radius: 30px;
  background: var(--surface);
  color: var(--textPrimary);
  font: 15px/20px var(--system-font);
}

.system-dialog h2 {
  margin: 0 8px;
  font: 17px/22px var(--system-font-strong);
}

.system-dialog p {
  max-height: 50vh;
  margin: 0 8px;
  overflow: auto;
  overflow-wrap: anywhere;
  color: var(--textSecondary);
  white-space: pre-wrap;
}

.system-dialog button {
  min-height: 48px;
  border: 0;
  border-radius: 24px;
  background: var(--fill);
  color: inherit;
  font: 16px var(--system-font-strong);
  cursor: pointer;
}

.system-dialog button:first-of-type {
  margin-top: 10px;
}

.system-dialog button[data-destructive='true'] {
  color: var(--danger);
}
