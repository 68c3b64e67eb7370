.shell {
  display: flex;
  flex: 1;
  gap: clamp(32px, 6vw, 80px);
  align-items: safe center;
  justify-content: safe center;
  padding: 24px;
  overflow: auto;
  background:
    radial-gradient(
      circle at 30% 40%,
      color-mix(in srgb, var(--accent) 20%, transparent),
      transparent 60%
    ),
    var(--background);
  font: 16px/23px Inter-Regular;
}

.controls {
  flex: none;
  width: 320px;
}

.controls h1 {
  margin: 0;
  font: 40px/48px Inter-Bold;
  letter-spacing: -1px;
}

.controls p {
  margin: 8px 0 24px;
  color: var(--textSecondary);
}

.actions {
  display: flex;
  gap: 8px;
}

.actions button {
  min-height: 46px;
  padding: 0 20px;
  border: 0;
  border-radius: 12px;
  background: var(--surface);
  color: var(--accent);
  font: 16px Inter-SemiBold;
  cursor: pointer;
}

.actions button:active {
  opacity: 0.7;
}

.actions .primary {
  flex: 1;
  background: var(--accent);
  color: var(--onAccent);
}

.controls fieldset {
  margin: 28px 0 0;
  padding: 0;
  border: 0;
}

.controls legend {
  padding: 0 16px 6px;
  color: var(--textSecondary);
  font: 13px/18px Inter-Medium;
  text-transform: uppercase;
}

.switches {
  padding-left: 16px;
  border-radius: 14px;
  background: var(--surface);
}

.switches label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 50px;
  padding-right: 14px;
  cursor: pointer;
}

.switches label + label {
  border-top: 1px solid var(--separator);
}

.switches input {
  width: 46px;
  height: 28px;
  margin: 0;
  border-radius: 14px;
  background: radial-gradient(circle, white 11px, transparent 12px) left / 28px
    28px no-repeat var(--separator);
  cursor: inherit;
  transition: background 0.15s;
  appearance: none;
}

.switches input:checked {
  background-color: var(--accent);
  background-position: right;
}
