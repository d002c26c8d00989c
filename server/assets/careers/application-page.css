.day::first-letter {
  text-transform: uppercase;
}
.time-form > * + * {
  margin-top: 16px;
}
.time-form .button {
  width: 100%;
}
.time-form:has(:checked) .button {
  position: sticky;
  bottom: 12px;
  box-shadow: 0 4px 0 12px var(--surface);
}
.times {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(6.25rem, 1fr));
  gap: 8px;
}
.times .choice {
  position: relative;
  justify-content: center;
  padding-inline: 4px;
}
.times .choice input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: inherit;
  background: none;
  appearance: none;
  cursor: pointer;
}
.times .choice input:checked {
  border: 2px solid var(--primary);
}
.disclosures {
  margin-block: -8px;
}
.card.disclosures {
  margin-block: 0;
  padding-block: 4px;
}
.disclosures details + details {
  border-top: 1px solid var(--surfaceVariant);
}
.disclosures summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  color: inherit;
}
.disclosures summary::-webkit-details-marker {
  display: none;
}
.disclosures summary::after {
  content: '';
  margin-right: 4px;
  padding: 3px;
  border: solid var(--onSurfaceVariant);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
}
.disclosures [open] summary::after {
  transform: rotate(225deg);
}
.disclosures summary .hint {
  display: block;
}
.disclosures form {
  padding-bottom: 16px;
}
.disclosures .destructive :is(summary, .button) {
  color: var(--error);
}
.destructive .button {
  background: var(--errorContainer);
}
