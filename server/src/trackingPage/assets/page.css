:root {
  --background: #f6f7f9;
  --surface: #ffffff;
  --surface-muted: #f1f5f9;
  --text: #0f172a;
  --text-secondary: #4b5563;
  --border: #e5e7eb;
  --primary: #15803d;
  --primary-muted: #dcfce7;
  --warning: #8a5200;
  --warning-muted: #fdefcf;
  --pickup: #16a34a;
  --dropoff: #ea580c;
  --plate: #ffffff;
  --on-plate: #0f172a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1210;
    --surface: #151e1b;
    --surface-muted: #212c28;
    --text: #f1f5f3;
    --text-secondary: #a3b1ab;
    --border: #2c3934;
    --primary: #4ade80;
    --primary-muted: #143524;
    --warning: #fbd38d;
    --warning-muted: #3b2c0f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  max-width: 472px;
  margin: 0 auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.4 'Onest Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 16px;
}

header strong {
  flex: 1;
  font-size: 22px;
  font-weight: 800;
}

main {
  display: grid;
  gap: 12px;
}

h1 {
  margin-bottom: 4px;
  font-size: clamp(22px, 6.6vw, 28px);
  font-weight: 800;
  line-height: 1.2;
  text-wrap: balance;
}

h2,
h3 {
  font-size: 17px;
  font-weight: 600;
}

ol {
  list-style: none;
}

.secondary {
  color: var(--text-secondary);
  font-size: 15px;
}

footer.secondary {
  text-wrap: balance;
  padding: 4px;
  font-size: 13px;
  text-align: center;
}

.card {
  overflow: hidden;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(15 23 42 / 6%);
}

#offline-note {
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--warning-muted);
  color: var(--warning);
  font-size: 15px;
}

.illustration {
  position: relative;
  display: grid;
  place-items: end center;
  height: 164px;
  margin: -16px -16px 16px;
  background: var(--primary-muted);
  color: var(--pickup);
}

.illustration::before,
.illustration::after {
  content: '';
  position: absolute;
  background: currentColor;
}

.illustration::before {
  inset: 0 0 18px;
  opacity: 0.14;
  mask: url('skyline.svg') bottom / 440px 130px repeat-x;
}

.illustration::after {
  inset: auto 0 0;
  height: 18px;
  opacity: 0.26;
}

.illustration img {
  z-index: 1;
}

.illustration.muted {
  background: var(--surface-muted);
  color: var(--text-secondary);
}

.illustration.muted img {
  filter: grayscale(1);
}
