:root {
  color-scheme: light dark;
  --background: #f3f5f4;
  --surface: #ffffff;
  --border: #e0e5e2;
  --text: #0e1511;
  --text-muted: #56625b;
  --brand: var(--brand-light);
  --on-brand: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0d0c;
    --surface: #151817;
    --border: #2a2f2c;
    --text: #f5f7f6;
    --text-muted: #a3ada7;
    --brand: var(--brand-dark);
    --on-brand: #0b0d0c;
  }
}

body {
  max-width: 400px;
  margin: 0 auto;
  padding: 28px 20px;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.4 -apple-system,
    Roboto,
    Arial,
    sans-serif;
}

header,
footer {
  text-align: center;
}

svg {
  width: 32px;
  padding: 14px;
  border-radius: 18px;
  background: var(--brand);
  fill: none;
  stroke: var(--on-brand);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

h1 {
  margin: 12px 0 6px;
  font-size: 22px;
  line-height: 1.25;
  text-wrap: balance;
}

p,
small {
  display: block;
  margin: 0;
  color: var(--text-muted);
  font-size: 14px;
}

form {
  display: grid;
  gap: 12px;
  margin: 22px 0 16px;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 44px;
  padding: 8px 0;
  cursor: pointer;
}

label + label {
  border-top: 1px solid var(--border);
}

input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--brand);
}

select {
  min-width: 0;
  text-overflow: ellipsis;
  min-height: 44px;
  border: 0;
  background: var(--surface);
  color: var(--text-muted);
  font: inherit;
}

button {
  min-height: 50px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button[value='allow'] {
  margin-top: 8px;
  border: 0;
  background: var(--brand);
  color: var(--on-brand);
}

button:active {
  opacity: 0.7;
}
