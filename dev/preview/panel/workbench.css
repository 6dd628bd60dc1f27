.workbench {
  align-items: center;
  background: #0d0d16;
  color: #fff;
  display: flex;
  flex: 1;
  font:
    13px/1.4 Montserrat-Medium,
    sans-serif;
  gap: 40px;
  justify-content: center;
}

.phone {
  background: #1a1a2e;
  border: 8px solid #2a2d3e;
  border-radius: 48px;
  flex: none;
  height: min(844px, 100vh - 48px);
  width: 390px;
}

.panel {
  color-scheme: dark;
  display: flex;
  flex: 0 1 520px;
  flex-direction: column;
  gap: 12px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;

  header {
    align-items: center;
    display: flex;
    gap: 12px;
  }

  h1,
  h2,
  p,
  pre {
    margin: 0;
  }

  h1 {
    font: 18px Montserrat-Bold;
  }

  h2 {
    font: 14px Montserrat-SemiBold;
  }

  p,
  label,
  span {
    color: #b0bec5;
    font-size: 12px;
    overflow-wrap: anywhere;
  }

  [role='alert'] {
    color: #ff8597;
  }

  a {
    color: #93a7f7;
  }

  section {
    background: #16213e;
    border-radius: 16px;
    display: grid;
    gap: 10px;
    padding: 14px 16px;
  }

  label {
    display: grid;
    gap: 4px;
  }

  button,
  input,
  select,
  pre {
    background: #1f2c50;
    border: 0;
    border-radius: 10px;
    color: #fff;
    font: inherit;
    min-width: 0;
    padding: 8px 12px;
  }

  :focus-visible {
    outline: 2px solid #93a7f7;
  }

  button {
    cursor: pointer;
  }

  button:hover,
  button[aria-pressed='true'] {
    background: #4b67db;
  }

  pre {
    max-height: 72px;
    overflow-y: auto;
    white-space: pre-wrap;
  }

  .checkbox {
    align-items: center;
    display: flex;
    margin-right: 8px;
  }

  .row {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }

  .fields,
  .logins {
    display: grid;
    gap: 8px;
    grid-template-columns: 1fr 1fr;
  }

  .logins button {
    display: grid;
    text-align: left;
  }

  strong {
    font: 13px Montserrat-SemiBold;
  }
}
