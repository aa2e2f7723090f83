@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('/fonts/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('/fonts/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 800;
  src: url('/fonts/800ExtraBold/Inter_800ExtraBold.ttf');
}

:root {
  color-scheme: light dark;
  --primary: light-dark(#2563eb, #60a5fa);
  --primary-tint: light-dark(#eff6ff, #172554);
  --background: light-dark(#f7f9fc, #0f172a);
  --surface: light-dark(#ffffff, #1e293b);
  --inset: light-dark(#f1f5f9, #334155);
  --border: light-dark(#e2e8f0, #334155);
  --text: light-dark(#0f172a, #f1f5f9);
  --secondary-text: light-dark(#475569, #cbd5e1);
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
}
header {
  background: linear-gradient(135deg, #2563eb, #1d4ed8);
  color: #ffffff;
}
strong {
  font-weight: 600;
}
small {
  display: block;
  color: var(--secondary-text);
  font-size: 13px;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.card {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 16px;
  box-shadow: 0 2px 8px #0f172a0f;
}
