.date-picker {
  position: relative;
  display: flex;
  align-items: center;
  width: fit-content;
  min-height: 44px;
}

.date-picker span {
  padding: 7px 12px;
  border-radius: 8px;
  background: var(--control);
  color: var(--textPrimary);
  font: 17px/22px Inter-Regular;
  letter-spacing: -0.25px;
  white-space: nowrap;
}

.date-picker:focus-within span {
  color: var(--accent);
}

.date-picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  opacity: 0;
  cursor: pointer;
}
