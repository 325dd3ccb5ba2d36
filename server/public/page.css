@font-face {
  font-family: 'Playfair Display';
  font-weight: 600;
  font-display: swap;
  src: url('playfair-display-latin-600-normal.woff2');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  font-display: swap;
  src: url('plus-jakarta-sans-latin-400-normal.woff2');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 600;
  font-display: swap;
  src: url('plus-jakarta-sans-latin-600-normal.woff2');
}

:root {
  --page: #f7f3ed;
  --card: #fffdfb;
  --success-surface: #e4ebde;
  --border: #e9e0d9;
  --control-border: #8c7e84;
  --text: #271d25;
  --text-muted: #665c61;
  --primary: #4a3048;
  --on-primary: #fffdfb;
  --error: #a03a3c;
  --card-shadow: 0 4px 16px rgb(74 48 72 / 6%);
  --serif: 'Playfair Display', Georgia, serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #181318;
    --card: #251e25;
    --success-surface: #212b21;
    --border: #3a313a;
    --control-border: #9c8d97;
    --text: #f6eeea;
    --text-muted: #c5b8bf;
    --primary: #ebcbdd;
    --on-primary: #271d25;
    --error: #f5a5a0;
    --card-shadow: none;
  }
}

* {
  box-sizing: border-box;
}

body {
  max-width: 680px;
  margin: 0 auto;
  padding: 24px 20px;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  letter-spacing: 0.1px;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--primary);
  font: 600 1.5rem var(--serif);
}

header img {
  border-radius: 12px;
}

h1 {
  margin: 32px 0 8px;
  font: 600 1.875rem/1.2 var(--serif);
  letter-spacing: -0.3px;
}

h2 {
  margin: 0;
  font-size: 1.125rem;
  font-weight: 600;
}

p {
  margin: 8px 0 0;
}

strong {
  color: var(--text);
  font-weight: 600;
}

a {
  padding: 12px 0;
  color: var(--primary);
  font-weight: 600;
  text-underline-offset: 4px;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
  margin-top: 24px;
}

section + section {
  margin-top: 20px;
  padding-top: 20px;
  border-top: 1px solid var(--border);
}

label {
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 56px;
  margin-top: 8px;
  padding: 0 16px;
  border: 1px solid var(--control-border);
  border-radius: 16px;
  background: var(--card);
  color: inherit;
  font: inherit;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

button {
  width: 100%;
  min-height: 56px;
  margin-top: 20px;
  border: 0;
  border-radius: 28px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  transform: scale(0.98);
}

.card {
  margin-top: 24px;
  padding: 20px;
  border-radius: 24px;
  background: var(--card);
  box-shadow: var(--card-shadow);
}

.muted,
.notes p {
  color: var(--text-muted);
}

.notes h2 {
  margin-top: 24px;
  font-size: 1rem;
}

.code {
  font-size: 1.375rem;
  font-weight: 600;
  letter-spacing: 6px;
  text-align: center;
}

.destructive {
  background: var(--error);
}

.error {
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 600;
}

.success {
  background: var(--success-surface);
  box-shadow: none;
}

.alternatives {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 32px;
  margin-top: 8px;
}

.link {
  width: auto;
  min-height: 48px;
  margin: 0;
  padding: 0;
  background: none;
  color: var(--primary);
  font-size: inherit;
  text-decoration: underline;
  text-underline-offset: 4px;
}

.hint {
  margin: 0;
  font-size: 0.875rem;
  text-align: center;
}
