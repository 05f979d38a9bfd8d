/* The colours of everything that the preview draws around or over the app. */
:root {
  color-scheme: light dark;
  --page: light-dark(#e6e7ec, #0b0b0f);
  --surface: light-dark(#ffffff, #26272e);
  --control: light-dark(#eeeff4, #383a44);
  --outline: light-dark(#c6c8d2, #555866);
  --text: light-dark(#1b1c22, #ececf1);
  --secondary-text: light-dark(#565966, #b7b9c6);
  --accent: light-dark(#0f62b0, #9ccaff);
  --shadow: 0 6px 24px rgb(0 0 0 / 30%);
  height: 100%;
  overflow: hidden;
  background: var(--page);
}

/* The body is the phone's screen. Layout containment keeps fixed-position modals inside it. */
body {
  height: 100%;
  margin: 0;
  contain: layout;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: clip;
  border-radius: inherit;
  isolation: isolate;
}

@media (width >= 800px) {
  :root {
    display: grid;
    place-items: center;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    margin-right: 372px;
    border-radius: 24px;
    box-shadow: 0 0 0 8px #30313a;
  }
}

.system-surface {
  box-sizing: border-box;
  background: var(--surface);
  color: var(--text);
  font:
    14px/1.4 'Roboto-Regular',
    sans-serif;
  accent-color: var(--accent);
  overflow-wrap: anywhere;

  :where(h2, p) {
    margin: 0;
  }

  :where(button, input, select) {
    box-sizing: border-box;
    font: inherit;
  }

  :where(h2, strong, button) {
    font-family: 'Roboto-Medium', sans-serif;
    font-weight: 500;
  }

  :where(button) {
    min-height: 36px;
    padding: 0 14px;
    border: 0;
    border-radius: 999px;
    background: var(--control);
    color: var(--accent);
    white-space: nowrap;
    cursor: pointer;

    &:is(:active, :disabled) {
      opacity: 0.6;
    }
  }

  :where(select, [type^='date'], [type='time']) {
    min-height: 36px;
    padding: 0 8px;
    border: 1px solid var(--outline);
    border-radius: 8px;
    background: var(--surface);
    color: inherit;
  }
}
