.toolbar {
  position: fixed;
  inset: 44px 0 0;
  /* Modals of react-native-web have z-index 9999. */
  z-index: 10001;
  display: none;
  padding: 0 16px;
  overflow-y: auto;

  section {
    display: grid;
    gap: 8px;
    padding: 12px 0;

    & + section {
      border-top: 1px solid var(--control);
    }
  }

  h2 {
    color: var(--secondary-text);
    font-size: 12px;
    letter-spacing: 0.05em;
    text-transform: uppercase;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 30px;
  }

  [type='checkbox'] {
    width: 18px;
    height: 18px;
  }

  [type='datetime-local'] {
    flex: 1;
    width: 0;
  }
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.system-settings:focus {
  border-radius: 4px;
  outline: 2px solid var(--accent);
  outline-offset: 4px;
}

/* Collapsed, the handle is a notch in the top edge, where the app has no control. */
.toolbar-handle {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10001;
  width: 64px;
  height: 10px;
  margin: auto;
  padding: 0;
  border: 0;
  border-radius: 0 0 10px 10px;
  background: var(--secondary-text);
  color: var(--text);
  font:
    500 14px 'Roboto-Medium',
    sans-serif;
  cursor: pointer;

  &[aria-expanded='true'] {
    width: 100%;
    height: 44px;
    border-radius: 0;
    background: var(--control);

    & + .toolbar {
      display: block;
    }
  }
}

@media (width >= 800px) {
  .toolbar {
    inset: -8px auto -8px calc(100% + 24px);
    display: block;
    width: 356px;
    border-radius: 16px;
  }

  .toolbar-handle {
    display: none;
  }
}
