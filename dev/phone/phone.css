@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
}

#root {
  display: flex;
}

/* A phone's scroll indicator takes no width. */
* {
  scrollbar-width: none;
}

.date-time-picker {
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  font-size: 16px;
}

.skeleton div:empty {
  background: currentColor;
  animation: skeleton-pulse 0.8s infinite alternate;
}

@keyframes skeleton-pulse {
  to {
    opacity: 0.5;
  }
}
