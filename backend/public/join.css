@font-face {
  font-family: Nunito;
  font-weight: 400;
  font-display: swap;
  src: url('/assets/fonts/Nunito-Regular.ttf');
}
@font-face {
  font-family: Nunito;
  font-weight: 900;
  font-display: swap;
  src: url('/assets/fonts/Nunito-Black.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

html {
  color-scheme: dark;
  min-height: 100%;
  background: linear-gradient(var(--stageGradient)) top / 100% 34rem no-repeat
    var(--background);
  color: var(--text);
  font: 100%/1.4 Nunito, system-ui, sans-serif;
}

body {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 30rem;
  min-height: 100svh;
  margin: 0 auto;
  padding: 20px 16px;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.375rem;
  font-weight: 900;
}

header img {
  border-radius: 12px;
}

main {
  display: grid;
  flex: 1;
  align-content: center;
  gap: 20px;
}

.tag {
  display: inline-block;
  padding: 3px 12px;
  border-radius: 6px;
  background: var(--highlight);
  color: var(--black);
  font-size: 0.75rem;
  font-weight: 900;
  letter-spacing: 0.08em;
  text-transform: uppercase;
  transform: skewX(-12deg);
}

h1 {
  margin: 12px 0;
  font-size: clamp(2.5rem, 13vw, 4rem);
  font-weight: 900;
  line-height: 1.05;
  text-wrap: balance;
}

h2 {
  font-size: 1.125rem;
  font-weight: 900;
}

.summary {
  font-size: 1.125rem;
}

#actions {
  display: grid;
  gap: 12px;
  margin-top: 24px;
}

#copy-status {
  min-height: 1.4em;
  color: var(--teamA);
  font-size: 0.875rem;
  text-align: center;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid var(--controlBorder);
  border-radius: 18px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-weight: 900;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.primary {
  min-height: 58px;
  border: 0;
  background: linear-gradient(100deg, var(--actionGradient));
  box-shadow: var(--actionShadow);
  font-size: 1.125rem;
}

.button:active {
  opacity: 0.75;
}

.button:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.card {
  display: grid;
  gap: 14px;
  padding: 18px;
  border: 1px solid var(--cardBorder);
  border-radius: 24px;
  background: var(--card);
}

ol {
  display: grid;
  gap: 10px;
  padding: 0;
  counter-reset: step;
}

li {
  display: grid;
  grid-template-columns: 2.25rem 1fr;
  align-items: center;
  counter-increment: step;
}

li::before {
  content: counter(step);
  color: var(--teamB);
  font-size: 2rem;
  font-weight: 900;
  line-height: 1.2;
}

.stores {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}

.stores:empty {
  display: none;
}

.stores .button {
  flex: 1 1 7rem;
  padding: 8px;
  background: var(--surface);
}

footer {
  color: var(--textSecondary);
  font-size: 0.8125rem;
  text-align: center;
}

@media (min-width: 56rem) {
  body {
    max-width: 58rem;
    padding: 32px;
  }

  main {
    grid-template-columns: 1.2fr 1fr;
    align-items: center;
    gap: 64px;
  }

  .card {
    padding: 28px;
  }
}
