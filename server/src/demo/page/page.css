:root {
  color-scheme: light dark;
  --ground: light-dark(#e8eef5, #0b0f14);
  --card: light-dark(#fff, #1e1e1e);
  --text: light-dark(#212121, #fff);
  --muted: light-dark(#545454, #b0b0b0);
  --primary: light-dark(#1565c0, #90caf9);
  --on-primary: light-dark(#fff, #06213a);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  grid-template-rows: auto 1fr;
  min-height: 100vh;
  background: var(--ground);
  color: var(--text);
  font:
    14px/20px Roboto,
    system-ui,
    sans-serif;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 8px 16px;
  background: var(--card);
}

h1 {
  font-size: 20px;
}

h1 span,
p {
  color: var(--muted);
  font-weight: 400;
}

#status {
  flex: 1 1 240px;
}

.controls {
  display: flex;
  gap: 8px;
}

button {
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--primary);
  border-radius: 8px;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}

button.main {
  background: var(--primary);
  color: var(--on-primary);
}

button:active,
button:disabled {
  opacity: 0.6;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 16px;
  padding: 16px;
}

section {
  display: grid;
  flex: 1 1 300px;
  grid-template-rows: auto minmax(48px, auto) 1fr;
  max-width: 420px;
}

h2 {
  font-size: 16px;
}

iframe {
  width: 100%;
  height: 100%;
  min-height: 520px;
  border: 0;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 2px 12px rgb(0 0 0 / 20%);
}
