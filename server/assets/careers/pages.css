* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
html {
  scroll-padding-top: 7.5rem;
  -webkit-text-size-adjust: 100%;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--onSurface);
  font:
    1rem/1.45 Geist,
    system-ui,
    sans-serif;
  letter-spacing: -0.015em;
  overflow-wrap: anywhere;
}
main {
  flex: 1;
}
h1 {
  font-size: 1.625rem;
  font-weight: 700;
  line-height: 1.2;
  letter-spacing: -0.025em;
}
h2 {
  font-size: 1.25rem;
  font-weight: 600;
  line-height: 1.3;
  letter-spacing: -0.025em;
}
h3,
.amount,
.description h2 {
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.3;
  letter-spacing: -0.025em;
}
strong {
  font-weight: 600;
}
a {
  color: var(--primary);
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.container {
  width: 100%;
  max-width: 40rem;
  margin: 0 auto;
  padding: 16px;
}
.stack,
.columns {
  display: grid;
  gap: 16px;
  align-items: start;
}
.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}
.muted,
.hint {
  color: var(--onSurfaceVariant);
  font-weight: 400;
}
.icon {
  flex: none;
  width: 1.2em;
  height: 1.45em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}

header,
.hero {
  background: var(--surface);
}
nav.container,
footer.container,
.section-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 16px;
}
nav.container {
  padding-block: 8px;
}
nav a,
footer a,
.section-heading a,
.company-link {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  font-weight: 500;
  text-decoration: none;
}
footer.container {
  justify-content: center;
}
footer a {
  color: var(--onSurfaceVariant);
  font-size: 0.8125rem;
}
header {
  border-bottom: 1px solid var(--surfaceVariant);
}
.brand {
  margin-right: auto;
  color: var(--onSurface);
  font-size: 1.125rem;
  font-weight: 700;
}
.brand svg {
  width: 28px;
}
.hero .container {
  display: grid;
  gap: 12px;
  padding-block: 20px;
}
.company-link {
  justify-self: start;
  min-height: auto;
  color: var(--onSurface);
}
.logo,
.pill,
.illustration {
  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
}
.logo {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.75em;
  height: 2.75em;
  border-radius: 25%;
  font-size: 16px;
  font-weight: 600;
  object-fit: contain;
}
img.logo {
  background: white;
}
.facts {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  color: var(--onSurfaceVariant);
  font-size: 0.8125rem;
  font-weight: 500;
}
.fact {
  display: flex;
  gap: 4px;
}
.hero .fact {
  font-size: 0.9375rem;
}
.pill {
  padding: 3px 10px;
  border-radius: 16px;
}
.success {
  background: var(--successContainer);
  color: var(--success);
}
.info {
  background: var(--infoContainer);
  color: var(--info);
}
.warning {
  background: var(--warningContainer);
  color: var(--warning);
}
.error {
  background: var(--errorContainer);
  color: var(--error);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 24px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--primary);
  color: var(--onPrimary);
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 500;
  letter-spacing: inherit;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.secondary,
.button[aria-disabled] {
  background: var(--surfaceVariant);
  color: var(--primary);
}
.button:hover {
  filter: brightness(0.96);
}
a:active,
.button:active,
.choice:active,
.job-card:active {
  opacity: 0.75;
}
.apply-link {
  margin-top: 4px;
}

.summary {
  display: grid;
  gap: 12px;
}
.summary div {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 16px;
}
dt {
  color: var(--onSurfaceVariant);
}
dd {
  font-weight: 500;
}
.description {
  display: grid;
  gap: 12px;
  line-height: 1.5;
}
.description * + h2 {
  margin: 8px 0 -4px;
}
.description :is(ul, ol) {
  padding-inline-start: 20px;
}
.description li + li {
  margin-top: 4px;
}
li::marker {
  color: var(--primary);
}
.notice {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: 12px;
  outline: none;
  font-size: 0.9375rem;
}
.notice > div {
  flex: 1;
}
.notice p + p,
.notice .choices {
  margin-top: 8px;
}
.notice .button {
  flex: auto;
  padding-inline: 12px;
  background: var(--surface);
  font-size: inherit;
}
#status {
  outline: none;
}
.notice a {
  display: flex;
  align-items: center;
  min-height: 44px;
  color: inherit;
  font-weight: 500;
}

label,
legend {
  display: block;
  margin-bottom: 4px;
  padding: 0;
  font-size: 0.9375rem;
  font-weight: 500;
}
fieldset {
  padding: 0;
  border: 0;
}
input,
select,
textarea,
.choice {
  display: block;
  width: 100%;
  min-height: 48px;
  padding: 10px 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  outline-offset: -1px !important;
  background: var(--surface);
  color: inherit;
  font: inherit;
  letter-spacing: inherit;
  text-overflow: ellipsis;
  appearance: none;
}
textarea {
  resize: vertical;
}
.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
fieldset .choices:has(> :nth-child(3)) {
  flex-direction: column;
}
.choice {
  display: flex;
  flex: auto;
  align-items: center;
  gap: 10px;
  width: auto;
  margin: 0;
  cursor: pointer;
}
.choice input {
  flex: none;
  width: 20px;
  min-height: 20px;
  padding: 0;
  border-radius: 3px;
  accent-color: var(--primary);
}
.choice [type='radio'] {
  border-radius: 50%;
}
.choice :checked {
  appearance: auto;
}
.choice:has(:checked) {
  border-color: var(--primary);
  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
}
.choice:has(:focus-visible) {
  outline: 2px solid var(--primary);
}
.pending-resume {
  margin-bottom: 8px;
}
[type='file'] {
  padding: 8px;
  border-style: dashed;
  color: var(--onSurfaceVariant);
  font-size: 0.9375rem;
  cursor: pointer;
}
::file-selector-button {
  margin-right: 10px;
  padding: 9px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}
[aria-invalid='true'],
[aria-invalid='true'] .choice {
  border-color: var(--error);
}
.hint,
.field-error {
  font-size: 0.8125rem;
}
.field-error {
  color: var(--error);
  font-weight: 500;
}
p.hint,
.field-error:not(:empty),
details p + p {
  margin-top: 4px;
}
summary {
  padding: 13px 0;
  color: var(--primary);
  font-weight: 500;
  cursor: pointer;
}
.hint details:not([open]) {
  margin-bottom: -12px;
}
.honeypot,
.notice[hidden] {
  display: none;
}

@media (min-width: 56rem) {
  h1 {
    font-size: 2.125rem;
  }
  .container:not(.narrow) {
    max-width: 66rem;
  }
  main > .container {
    padding-top: 24px;
  }
  .hero .container {
    padding-block: 32px;
  }
  .card {
    padding: 24px;
  }
  .columns {
    grid-template-columns: 1fr 25rem;
  }
  .apply-link {
    display: none;
  }
}
