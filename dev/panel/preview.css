.phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: hidden;
}

/* react-native-web ignores the system text size, so this enlarges text as a phone would. */
.large-text :is(div[dir], h1):not([aria-hidden], [role='tablist'] a *) {
  zoom: 2;
}

.large-text [data-testid='header'] :is(div[dir], h1):not([aria-hidden]) {
  zoom: 1.3 !important;
}

.large-text :is(input, textarea, select) {
  font-size: 32px !important;
}

.panel {
  display: none;
}

@media (min-width: 760px) {
  body {
    background: #dce4ec;
  }

  .phone {
    flex: none;
    width: 390px;
    max-height: 844px;
    margin: 16px 0 16px calc(50% - 360px);
    border-radius: 24px;
    box-shadow: 0 8px 32px #06283d40;
  }

  .panel {
    display: block;
    position: fixed;
    top: 16px;
    bottom: 16px;
    left: calc(50% + 56px);
    width: 300px;
    overflow: auto;
    font:
      14px/1.5 system-ui,
      sans-serif;
    color: #1f2937;
  }

  .panel fieldset {
    display: grid;
    gap: 6px;
    margin: 0 0 12px;
    border: 1px solid #b5c2d0;
    border-radius: 8px;
  }

  .panel label {
    display: flex;
    justify-content: space-between;
    gap: 8px;
  }

  .panel p {
    margin: 0;
  }
}
