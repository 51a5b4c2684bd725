fieldset {
  gap: 8px;
  padding: 0;
  border: 0;
}

form,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 8px;
}

.field {
  display: grid;
  flex: 1 1 138px;
  gap: 3px;
  color: var(--muted);
  font-size: 12px;
  font-weight: 600;

  input,
  select {
    width: 100%;
    min-width: 0;
    height: 36px;
    padding: 0 10px;
    border: 1px solid var(--outline);
    border-radius: 10px;
    background: var(--card);
    color: var(--text);
    font-family: inherit;
    font-size: 14px;
    text-overflow: ellipsis;
  }
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 36px;
  font-weight: 600;
  cursor: pointer;

  input {
    width: 18px;
    height: 18px;
    accent-color: var(--accent);
  }
}

button {
  height: 36px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: var(--tint);
  color: var(--accent);
  font-family: inherit;
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;

  &[type='submit'] {
    background: var(--accent);
    color: var(--on-accent);
  }

  &.destructive {
    background: var(--error-fill);
    color: var(--error);
  }

  &:enabled:hover {
    filter: brightness(0.95);
  }

  &:enabled:active {
    filter: brightness(0.88);
  }

  &:disabled {
    opacity: 0.5;
    cursor: default;
  }
}

summary {
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}

details > form {
  margin-top: 8px;
}

.deposit {
  display: grid;
  gap: 8px;

  & + & {
    padding-top: 12px;
    border-top: 1px solid var(--tint);
  }

  figure {
    flex: 1;
    min-width: 0;
  }

  img {
    display: block;
    width: 100%;
    border-radius: 10px;
  }

  button[type='submit'] {
    background: var(--error-fill);
    color: var(--error);
  }
}

.mail-text {
  margin-top: 4px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

code {
  padding: 2px 8px;
  border-radius: 6px;
  background: var(--tint);
  font-size: 13px;
  user-select: all;
}

small,
.hint {
  color: var(--muted);
}

.badge {
  padding: 2px 10px;
  border-radius: 20px;
  font-size: 12px;
}

[role='status'],
[role='alert'] {
  padding: 8px 12px;
  border-radius: 10px;
  font-size: 13px;
}

.badge,
[role='status'] {
  background: var(--success-fill);
  color: var(--success);
}

.badge.warning {
  background: var(--warning-fill);
  color: var(--warning);
}

[role='alert'] {
  background: var(--error-fill);
  color: var(--error);
}
