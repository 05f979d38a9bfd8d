.notification {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: start;
  padding: 12px;
  border: 1px solid var(--outline);
  border-radius: 20px;

  .button-row:not(:empty) {
    grid-column: 1 / -1;
    margin-top: 8px;
  }
}

.notification-content,
.scheduled-list li {
  display: grid;
  padding: 0;
  border-radius: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  white-space: pre-line;

  small {
    color: var(--secondary-text);
  }
}

.notification-tag {
  margin-inline-start: 4px;
  padding: 0 6px;
  border: 1px solid var(--outline);
  border-radius: 8px;
}

.notification-dismiss {
  width: 36px;
  padding: 0;
  font-size: 20px;
}

.scheduled-list {
  display: grid;
  gap: 8px;
  max-height: 168px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
}

.banner {
  position: fixed;
  inset: 14px 8px auto;
  z-index: 10000;
  border-radius: 20px;
  box-shadow: var(--shadow);

  @media (prefers-reduced-motion: no-preference) {
    animation: slide-in 260ms ease-out;
  }
}

@keyframes slide-in {
  from {
    opacity: 0;
    translate: 0 -24px;
  }
}
