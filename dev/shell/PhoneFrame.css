.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: clamp(568px, 100vh - 56px, 844px);
  overflow: hidden;
  border-radius: 48px;
  background: var(--background);
  box-shadow:
    0 0 0 9px #111114,
    0 0 0 11px #55555e,
    0 30px 70px rgb(30 25 90 / 35%);
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.status-bar,
.camera-cutout,
.home-indicator {
  position: absolute;
  inset-inline: 0;
  margin-inline: auto;
  pointer-events: none;
}

/* White in difference mode contrasts with whatever the app draws below. */
.status-bar,
.home-indicator {
  color: white;
  mix-blend-mode: difference;
}

.status-bar {
  top: 16px;
  display: flex;
  justify-content: space-between;
  padding: 0 36px 0 44px;
  font: 16px/20px Inter-SemiBold;
}

.camera-cutout {
  top: 11px;
  width: 104px;
  height: 30px;
  border-radius: 15px;
  background: black;
}

.home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
