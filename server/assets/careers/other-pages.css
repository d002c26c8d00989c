.identity {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.identity > :last-child {
  flex: 1 7rem;
}
.identity .logo {
  align-self: start;
}
.large .logo {
  font-size: 24px;
}
.spread {
  justify-content: space-between;
}
.job-list {
  display: grid;
  gap: 12px;
  padding: 0;
}
.job-card {
  position: relative;
  display: grid;
  grid-template-rows: auto 1fr;
  align-items: start;
  gap: 12px;
}
.job-card a {
  color: inherit;
  text-decoration: none;
}
.job-card a::after {
  content: '';
  position: absolute;
  inset: 0;
}
.job-card a:hover {
  color: var(--primary);
}
.typed-text {
  white-space: pre-wrap;
}
.other-places a {
  display: inline-block;
  padding: 11px 6px;
}
.footnote {
  text-align: center;
  text-wrap: balance;
}
.message {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 24rem;
  margin: 0 auto;
  padding: 40px 0 16px;
  text-align: center;
  text-wrap: balance;
}
.message .button {
  margin-top: 16px;
}
.illustration {
  position: relative;
  display: grid;
  place-items: center;
  width: 104px;
  height: 104px;
  margin-bottom: 12px;
  border-radius: 50%;
  font-size: 40px;
}
.illustration::after {
  content: '';
  position: absolute;
  top: 8px;
  right: 8px;
  padding: 7px;
  border-radius: 50%;
  background: var(--brandDot);
}
::placeholder {
  color: var(--placeholder);
}
.select {
  position: relative;
}
.select::after {
  content: '';
  position: absolute;
  top: calc(50% - 6px);
  right: 16px;
  padding: 3px;
  border: solid var(--onSurfaceVariant);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
  pointer-events: none;
}
.search {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(8rem, 40%), 1fr));
  align-items: end;
  gap: 12px;
}
.search .button {
  grid-column: 1 / -1;
}

@media (max-width: 22.5rem) {
  .search > :nth-child(-n + 2) {
    grid-column: 1 / -1;
  }
}

@media (min-width: 56rem) {
  :not(.narrow) > .job-list {
    grid-template-columns: 1fr 1fr;
  }
  .search {
    grid-template-columns: 3fr 2fr 10rem auto auto;
    margin-top: 8px;
  }
  .search .button {
    grid-column: auto;
  }
  .centered {
    justify-self: center;
  }
}
