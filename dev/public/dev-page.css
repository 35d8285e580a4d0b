html,
body,
#root {
  height: 100%;
}
html {
  color-scheme: light dark;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}
#root * {
  scrollbar-width: none;
}

.passive-marker,
.passive-marker * {
  pointer-events: none !important;
}
.active-marker {
  z-index: 1;
}
.date-input {
  min-height: 44px;
  font:
    600 1.0625rem Roboto,
    system-ui,
    sans-serif;
}

.workbench {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  background: #57534e;
}
.workbench iframe {
  width: 390px;
  height: min(844px, 100%);
  flex: none;
  border-radius: 32px;
  box-shadow: 0 0 0 6px #1c1917;
}

#control-panel {
  display: grid;
  width: 360px;
  max-height: 100%;
  gap: 12px;
  overflow-y: auto;
  padding: 16px;
  border-radius: 20px;
  background: #1d1b19;
  color: #f7f4ef;
  color-scheme: dark;
  accent-color: #f5a93b;
  font:
    14px Roboto,
    system-ui,
    sans-serif;
  h1 {
    font-size: 18px;
    font-weight: 700;
  }
  fieldset {
    display: grid;
    min-width: 0;
    gap: 8px;
  }
  legend {
    margin-bottom: 6px;
    color: #aaa49b;
    font-size: 12px;
    font-weight: 600;
    text-transform: uppercase;
  }
  label,
  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 6px;
  }
  button,
  select,
  input[type="text"],
  ::file-selector-button {
    padding: 7px 10px;
    border-radius: 8px;
    background: #34312d;
  }
  button {
    cursor: pointer;
    font-weight: 600;
  }
  button:hover {
    background: #48443e;
  }
  button:disabled {
    opacity: 0.5;
  }
  input[type="text"] {
    flex: 1;
  }
  select,
  input[type="range"],
  input[type="file"] {
    width: 200px;
  }
  [role="alert"] {
    color: #ff8a80;
  }
}

/* A covered screen keeps its size on a phone. Under `display: none`, FlashList measures rows as 0 and renders them all. */
#root [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
