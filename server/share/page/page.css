:root {
  --color-background: #f5f2ed;
  --color-card: #ffffff;
  --color-border: #ddd7ce;
  --color-fill: #ebe6de;
  --color-foreground: #1c1917;
  --color-muted: #5f5952;
  --color-accent: #944d00;
  --color-accent-soft: #f3e4d0;
  --color-success: #2f6b3c;
  --color-map-ground: #e4eadb;
}

@media (prefers-color-scheme: dark) {
  :root {
    --color-background: #0e0d0c;
    --color-card: #1d1b19;
    --color-border: #34312d;
    --color-fill: #302d29;
    --color-foreground: #f7f4ef;
    --color-muted: #aaa49b;
    --color-accent: #f5a93b;
    --color-accent-soft: #3b2d18;
    --color-success: #7fc48d;
    --color-map-ground: #151a15;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--color-background);
  color: var(--color-foreground);
  font:
    1.0625rem/1.35 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  margin-bottom: 4px;
  font-size: clamp(1.75rem, 4vw, 2.25rem);
  line-height: 1.2;
}

h2 {
  margin: 0 4px 8px;
  color: var(--color-muted);
  font-size: 0.8125rem;
  font-weight: 600;
  text-transform: uppercase;
}

strong {
  font-weight: 600;
}

a:hover,
a:active {
  opacity: 0.88;
}

a:focus-visible {
  outline: 3px solid var(--color-accent);
  outline-offset: 2px;
}

.muted {
  color: var(--color-muted);
}

.card {
  overflow: hidden;
  border-radius: 20px;
  background: var(--color-card);
}

.grave,
.details {
  display: grid;
  align-items: start;
  gap: 20px;
}

.grave {
  max-width: 560px;
  margin: 0 auto;
  padding: clamp(16px, 4vw, 56px) 16px 40px;
}

.photos {
  display: grid;
  grid-template-columns: repeat(5, minmax(0, 1fr));
  gap: 8px;
}

.photos a {
  overflow: hidden;
  border-radius: 12px;
  background: var(--color-fill);
}

.photos img {
  display: block;
  width: 100%;
  height: auto;
  object-fit: cover;
}

.photos a:first-child {
  grid-column: 1 / -1;
  border-radius: 20px;
}

.photos a:first-child img {
  max-height: 72vh;
  object-fit: contain;
}

.photos a + a img {
  aspect-ratio: 1;
}

.people {
  list-style: none;
}

.people li {
  padding: 12px 16px;
}

.people li + li {
  border-top: 1px solid var(--color-border);
}

.map {
  position: relative;
  aspect-ratio: 2;
  background: var(--color-map-ground);
}

.map > * {
  position: absolute;
  width: 100%;
  height: 100%;
}

/* Without a set size, an image that fails to load leaves no broken-image icon. */
.map > img {
  width: auto;
  max-width: 100%;
  height: auto;
}

.map-grid {
  fill: none;
  stroke: var(--color-success);
  opacity: 0.3;
}

.map-north {
  fill: var(--color-muted);
  font-size: 14px;
  text-anchor: middle;
}

.map-pin {
  fill: var(--color-accent);
  stroke: var(--color-background);
  stroke-width: 2;
}

.coordinates {
  padding: 14px 16px 0;
  font-weight: 600;
  user-select: all;
}

.install {
  display: flex;
  gap: 12px;
  padding: 16px 16px 0;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 12px 16px 16px;
}

.actions a {
  display: grid;
  flex: auto;
  place-items: center;
  min-height: 44px;
  padding: 8px 16px;
  border-radius: 22px;
  background: var(--color-accent-soft);
  color: var(--color-accent);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}

.notice {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  max-width: 26rem;
  min-height: 90vh;
  margin: 0 auto;
  padding: 24px;
  text-align: center;
  text-wrap: balance;
}

@media (min-width: 860px) {
  .with-photos {
    grid-template-columns: 6fr 5fr;
    gap: 40px;
    max-width: 1120px;
    padding-inline: 32px;
  }
}
