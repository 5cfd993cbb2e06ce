:root {
  --page: #ffffff;
  --raised: #f3f5f7;
  --line: #d9dee4;
  --text: #111820;
  --muted: #556270;
  --accent: #0b5fd0;
  --good: #0f6b35;
  --good-tint: #e3f6e9;
  --note: #7a4e00;
  --note-tint: #fff2d1;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0e1319;
    --raised: #19212b;
    --line: #2a3542;
    --text: #e8edf2;
    --muted: #9aa8b7;
    --accent: #6caeff;
    --good: #62d68e;
    --good-tint: #11291b;
    --note: #f0c05a;
    --note-tint: #30250c;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 28rem;
  min-height: 100dvh;
  margin: auto;
  padding: 20px 20px max(12px, env(safe-area-inset-bottom));
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 36px;
  font-weight: 600;
}

svg {
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

header svg {
  width: 32px;
  height: 32px;
  padding: 5px;
  border-radius: 8px;
  background: var(--accent);
  color: var(--page);
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  max-height: 44rem;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.2;
  letter-spacing: -0.01em;
}

h2 {
  margin-top: 24px;
  font-size: 0.875rem;
}

p,
dt {
  color: var(--muted);
}

.price {
  color: var(--text);
  font-size: 2.75rem;
  font-weight: 700;
  line-height: 1;
  letter-spacing: -0.02em;
}

.price span {
  color: var(--muted);
  font-size: 1rem;
  font-weight: 400;
  letter-spacing: 0;
}

ul {
  display: grid;
  gap: 8px;
  margin: 12px 0;
  list-style: none;
}

li {
  display: flex;
  align-items: baseline;
  gap: 12px;
}

li::before {
  content: '';
  flex: none;
  width: 7px;
  height: 13px;
  margin: 0 4px;
  border: solid var(--good);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}

dl div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 12px 0;
  border-top: 1px solid var(--line);
}

.total * {
  color: var(--text);
  font-weight: 600;
}

.notice {
  padding: 12px 16px;
  border-radius: 10px;
  background: var(--note-tint);
  color: var(--note);
  font-size: 0.9375rem;
}

form {
  display: grid;
  gap: 4px;
  margin-top: auto;
  padding-top: 12px;
}

button {
  min-height: 50px;
  border: 0;
  border-radius: 10px;
  background: var(--accent);
  color: var(--page);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

button:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.quiet {
  background: none;
  color: var(--accent);
}

.mark {
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  padding: 8px;
  border-radius: 50%;
  background: var(--good-tint);
  color: var(--good);
}

code {
  display: block;
  padding: 16px 8px;
  border-radius: 10px;
  background: var(--raised);
  color: var(--text);
  font:
    600 1.125rem ui-monospace,
    monospace;
  text-align: center;
  -webkit-user-select: all;
  user-select: all;
}
