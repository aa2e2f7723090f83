header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 14px max(16px, calc(50% - 604px));
}
h1 {
  flex: 1;
  font-size: 20px;
  font-weight: 800;
}
h1 span {
  font-weight: 400;
}
h2 {
  font-size: 17px;
  font-weight: 600;
}
header a {
  padding: 8px 16px;
  border-radius: 999px;
  background: #ffffff;
  color: #1d4ed8;
  font-weight: 600;
  text-decoration: none;
}
#disconnected {
  padding: 12px;
  background: #b91c1c;
  color: #ffffff;
  text-align: center;
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  gap: 16px;
  max-width: 1240px;
  margin: 0 auto;
  padding: 24px 16px;
}
section {
  display: flex;
  flex-direction: column;
  min-width: 0;
  padding: 20px;
}
section > small {
  margin-bottom: 16px;
}

.terminal {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 28px;
  background: light-dark(#1e293b, #020617);
}
#display {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 4px;
  min-height: 220px;
  border-radius: 16px;
  background: #0f172a;
  color: #cbd5e1;
}
#display.waiting {
  background: linear-gradient(135deg, #2563eb, #1d4ed8);
  color: #ffffff;
}
#display svg {
  width: 48px;
  margin-bottom: 8px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-width: 2;
}
#amount {
  font-size: 40px;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  letter-spacing: -1px;
}
#buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  padding: 0;
  border: 0;
}
#buttons:disabled {
  opacity: 0.4;
}
button {
  min-height: 52px;
  border: 0;
  border-radius: 14px;
  background: #475569;
  color: #ffffff;
  font: inherit;
  font-weight: 600;
}
button:enabled {
  cursor: pointer;
}
button:enabled:hover {
  filter: brightness(1.15);
}
button[value='approve'] {
  grid-column: span 2;
  background: #15803d;
}
button[value='decline'] {
  background: #b91c1c;
}

#recognizer {
  display: grid;
  gap: 4px;
}
.option {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 10px 14px;
  border-radius: 12px;
  cursor: pointer;
}
.option:hover {
  background: var(--inset);
}
.option:has(:checked) {
  background: var(--primary-tint);
}
.option input {
  width: 20px;
  height: 20px;
  accent-color: #2563eb;
}

#no-messages {
  display: grid;
  flex: 1;
  place-content: center;
  gap: 4px;
  padding: 48px 32px;
  border-radius: 12px;
  background: var(--inset);
  text-align: center;
}
#inbox {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
}
#messages {
  width: 100%;
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--inset);
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
}
#message {
  flex: 1;
  width: 100%;
  min-height: 420px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: #ffffff;
  color-scheme: light;
}
