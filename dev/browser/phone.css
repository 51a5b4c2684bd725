html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* The app uses only the system font, and Inter is close to a phone's. */
body * {
  font-family: Inter, system-ui, sans-serif !important;
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-web colors the thumb teal when the switch is on. */
div:has(+ input[role='switch']:checked) {
  background-color: #fff !important;
}

/* env(safe-area-inset-*) is 0 in an iframe and cannot be set, so this gives
   the phone frame's insets to the element that measures them. */
.framed > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

.system-dialog {
  color-scheme: light dark;
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  outline: none;
  background: light-dark(#f2f2f7, #2c2c2e);
  text-align: center;

  &::backdrop {
    background: rgb(0 0 0 / 40%);
  }

  h2 {
    margin: 20px 16px 4px;
    font-size: 17px;
    font-weight: 600;
  }

  p {
    margin: 0 16px 20px;
    font-size: 13px;
    line-height: 1.4;
    overflow-wrap: anywhere;
  }

  input {
    margin: 12px 16px 20px;
    padding: 8px 12px;
    border: 0;
    border-radius: 8px;
    background: rgb(120 120 128 / 14%);
    font-size: 17px;
  }

  button {
    width: 100%;
    height: 44px;
    border: 0;
    border-top: 1px solid light-dark(#d1d1d6, #48484a);
    background: none;
    color: light-dark(#0058c7, #6cb4ff);
    font-size: 17px;
    cursor: pointer;
  }

  button:hover,
  button:focus-visible {
    outline: none;
    background: rgb(120 120 128 / 14%);
  }
}

.check-camera {
  position: absolute;
  inset: 0;
  color-scheme: dark;
  color: #fff;
  font-size: 11px;

  canvas {
    width: 100%;
    height: 100%;
    object-fit: contain;
  }

  .controls {
    position: absolute;
    inset: 8px 8px auto;
    display: flex;
    align-items: flex-end;
    gap: 8px;
    padding: 6px 8px;
    border-radius: 10px;
    background: rgb(0 0 0 / 70%);
    white-space: nowrap;
  }

  .field {
    display: grid;
    flex: 1;
    gap: 2px;
  }

  select,
  .file-button {
    height: 26px;
    padding: 0 6px;
    border: 0;
    border-radius: 6px;
    background: #3a3a3c;
    color: inherit;
    font-size: 12px;
    line-height: 26px;
  }

  .file-button {
    position: relative;

    &:focus-within {
      outline: auto;
    }

    input {
      position: absolute;
      inset: 0;
      width: 100%;
      opacity: 0;
    }
  }
}

.system-notifications {
  color-scheme: light dark;
  inset: 0 0 auto;
  width: auto;
  padding: 0 8px;
  border: 0;
  overflow: visible;
  background: none;

  .framed & {
    top: 47px;
  }

  div {
    display: grid;
    grid-template-columns: 1fr 44px;
    margin-top: 8px;
    border-radius: 18px;
    background: light-dark(#f2f2f7, #2c2c2e);
    box-shadow: 0 4px 20px rgb(0 0 0 / 30%);
  }

  button {
    padding: 12px 0 12px 16px;
    border: 0;
    background: none;
    font-size: 15px;
    line-height: 1.3;
    text-align: start;
    overflow-wrap: anywhere;
    cursor: pointer;
  }

  strong {
    display: block;
    font-weight: 600;
  }

  .dismiss {
    padding: 0;
    font-size: 20px;
    text-align: center;
  }
}

.pdf-view {
  flex: 1 1 0;
  padding: 0 8px;
  overflow-y: auto;
  outline-offset: -2px;

  canvas {
    display: block;
    width: 100%;
    margin: 8px 0;
    box-shadow: 0 1px 3px rgb(0 0 0 / 25%);
  }
}
