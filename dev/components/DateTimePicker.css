.picker-backdrop {
  display: grid;
  flex: 1;
  place-items: center;
  background: rgb(0 0 0 / 45%);

  @media (width >= 800px) {
    border-radius: 24px;
  }
}

.picker {
  display: grid;
  gap: 20px;
  width: min(320px, 100% - 32px);
  padding: 24px;
  border-radius: 24px;

  h2 {
    font-size: 18px;
  }

  input {
    width: 100%;
    min-height: 56px;
    padding: 0 16px;
    font-size: 22px;
  }

  div {
    display: flex;
    justify-content: flex-end;
    gap: 8px;
  }

  button {
    min-height: 48px;
    padding: 0 24px;
    font-size: 16px;
  }

  [type='submit'] {
    background: var(--accent);
    color: var(--surface);
  }
}
