.alert-dialog {
  box-sizing: border-box;
  width: 296px;
  max-width: calc(100% - 32px);
  padding: 22px 16px 16px;
  border: 0;
  border-radius: 28px;
  outline: none;
  background: var(--surface);
  box-shadow:
    0 0 0 0.5px var(--separator),
    0 18px 48px rgb(0 0 0 / 25%);
  color: var(--textPrimary);
  overflow-wrap: anywhere;
}

.alert-dialog[open] {
  display: flex;
  flex-direction: column;
}

.alert-dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}

.alert-dialog h2 {
  margin: 0 8px;
  font: 17px/22px Inter-SemiBold;
  letter-spacing: -0.25px;
}

.alert-dialog p {
  margin: 6px 8px 0;
  overflow-y: auto;
  color: var(--textSecondary);
  font: 15px/20px Inter-Regular;
  letter-spacing: -0.15px;
  white-space: pre-line;
}

.alert-dialog form {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 8px;
  margin: 20px 0 0;
}

.alert-dialog button {
  flex: 1 1 auto;
  min-width: calc(50% - 4px);
  min-height: 46px;
  padding: 0 12px;
  border: 0;
  border-radius: 23px;
  background: var(--fill);
  color: var(--textPrimary);
  font: 16px/20px Inter-SemiBold;
  letter-spacing: -0.2px;
  cursor: pointer;
}

.alert-dialog button:active {
  opacity: 0.7;
}

.alert-dialog .primary {
  background: var(--accent);
  color: var(--onAccent);
}

.alert-dialog .destructive {
  color: var(--danger);
}
