.phone-card {
  --screen-width: 360px;
  --screen-height: 700px;
  --status-bar-height: 28px;
  display: grid;
  flex: none;
  align-content: start;
  gap: 6px;
  width: calc(var(--screen-width) * var(--scale) + 10px);

  > header {
    display: grid;
    grid-template-columns: auto 1fr auto;
    align-items: center;
    column-gap: 6px;

    p {
      grid-column: span 2;
      font-size: 12px;
    }

    button {
      padding: 1px 8px;
      font-size: 11px;
    }
  }

  .initials {
    grid-row: span 2;
    width: 28px;
    border-radius: 50%;
    background: var(--accent);
    color: var(--on-accent);
    font:
      11px/28px NotoSans-Bold,
      sans-serif;
    text-align: center;
  }
}

.bezel {
  height: calc(var(--screen-height) * var(--scale));
  width: calc(var(--screen-width) * var(--scale));
  border: 5px solid light-dark(#1c1c1c, #4a4f4a);
  border-radius: 22px;
  overflow: clip;
}

.screen {
  position: relative;
  display: flex;
  flex-direction: column;
  width: var(--screen-width);
  height: var(--screen-height);
  background: light-dark(#ffffff, #000000);
  font-size: 16px;
  transform: scale(var(--scale));
  transform-origin: top left;

  iframe {
    flex: 1;
    border: 0;
  }
}

.screen-cover {
  position: absolute;
  inset: var(--status-bar-height) 0 0;
  display: grid;
  place-content: center;
  background: inherit;
  color: var(--muted-text);
  font-size: 20px;
}

.status-bar {
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--status-bar-height);
  padding: 0 22px;
  color: var(--muted-text);

  .tray,
  .banner {
    position: absolute;
    inset: var(--status-bar-height) 10px auto;
    display: grid;
    gap: 6px;
  }

  .banner {
    pointer-events: none;
    animation: fade-out 0.4s 6s forwards;
  }
}

@keyframes fade-out {
  to {
    opacity: 0;
  }
}

.notification {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--inset);
  box-shadow: 0 4px 18px #00000055;
  color: var(--text);
}

.share-sheet {
  position: absolute;
  inset: auto 0 0;
  display: grid;
  gap: 12px;
  padding: 20px;
  border-radius: 20px 20px 0 0;
  background: var(--panel);
  box-shadow: 0 0 0 var(--screen-height) #00000073;

  pre {
    max-height: 240px;
    margin: 0;
    padding: 10px;
    border-radius: 10px;
    background: var(--inset);
    font-size: 14px;
    overflow: auto;
  }

  a,
  button {
    padding: 12px;
    border-radius: 999px;
    text-align: center;
  }

  a {
    background: var(--accent);
    color: var(--on-accent);
    font-family: NotoSans-Medium, sans-serif;
    text-decoration: none;
  }
}

.switches {
  display: grid;
  grid-template-columns: auto auto;
  justify-content: space-around;
  gap: 4px 0;
  font-size: 11.5px;

  input {
    width: 24px;
    height: 14px;
    margin: 0;
    border-radius: 7px;
    appearance: none;
    background: radial-gradient(circle, #ffffff 4.5px, transparent 5.5px) left /
      14px no-repeat #858a85;
    cursor: inherit;
    transition: background 0.15s;
  }

  input:checked {
    background-color: light-dark(#2f9437, #45a84c);
    background-position: right;
  }
}
