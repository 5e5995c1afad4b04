:root {
  color-scheme: light dark;
  --page: light-dark(#eceeec, #141614);
  --panel: light-dark(#ffffff, #202320);
  --inset: light-dark(#f1f3f1, #2c302c);
  --border: light-dark(#d3d7d3, #3d423d);
  --text: light-dark(#111111, #ffffff);
  --muted-text: light-dark(#555a55, #b0b5b0);
  --accent: #62c268;
  --on-accent: #06210a;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    13px/1.4 NotoSans-Regular,
    sans-serif;
}

h1,
h2,
b {
  margin: 0;
  font: inherit;
  font-family: NotoSans-Bold, sans-serif;
}

p {
  margin: 0;
  color: var(--muted-text);
}

code {
  color: var(--text);
  font-weight: bold;
  user-select: all;
}

button {
  padding: 6px 14px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--panel);
  color: inherit;
  font: inherit;
  font-family: NotoSans-Medium, sans-serif;
}

button:disabled {
  opacity: 0.5;
}

button:enabled:hover {
  background: var(--inset);
}

button:enabled,
label,
summary {
  cursor: pointer;
}

label {
  display: flex;
  align-items: center;
  gap: 5px;
  accent-color: var(--accent);
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 10px;
  padding: 8px 20px;
  border-bottom: 1px solid var(--border);
  background: var(--panel);

  img {
    width: 30px;
  }

  h1 {
    font-size: 16px;
  }

  p {
    flex: 1 1 200px;
  }

  input {
    width: 90px;
  }
}

.failure {
  padding: 10px 20px;
  background: light-dark(#fde8e8, #3d1616);
  color: var(--text);
}

.phones {
  display: flex;
  justify-content: safe center;
  gap: 12px;
  min-height: calc(700px * var(--scale) + 100px);
  padding: 12px 20px;
  overflow-x: auto;
}

.panels {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  padding: 0 20px 16px;
}

.panel {
  display: flex;
  flex: 1 1 300px;
  flex-direction: column;
  gap: 6px;
  padding: 10px 14px;
  border-radius: 10px;
  background: var(--panel);

  ol {
    display: grid;
    gap: 4px;
    margin: 0;
    padding-left: 18px;
  }
}

.inbox {
  .scroll-area {
    display: grid;
    flex: 1 1 140px;
    align-content: start;
    gap: 6px;
    overflow-y: auto;
  }

  article {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    padding: 6px 10px;
    border-radius: 6px;
    background: var(--inset);

    span {
      overflow-wrap: anywhere;
    }

    code {
      font-size: 16px;
    }
  }
}
