:root {
  color-scheme: light dark;
  --page: light-dark(#e2e8f5, #070b17);
  --card: light-dark(#fff, #171e33);
  --tint: light-dark(#eef2ff, #262f4d);
  --text: light-dark(#1e293b, #f1f5f9);
  --muted: light-dark(#5b6b82, #94a3b8);
  --outline: #7c8ca3;
  --accent: light-dark(#312e81, #a5b4fc);
  --on-accent: light-dark(#fff, #1e1b4b);
  --success: light-dark(#166534, #4ade80);
  --success-fill: light-dark(#e2f3e8, #12321f);
  --warning: light-dark(#92400e, #fcd34d);
  --warning-fill: light-dark(#fdecce, #3a2e12);
  --error: light-dark(#b91c1c, #fca5a5);
  --error-fill: light-dark(#fef2f2, #3f1d24);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 Inter,
    system-ui,
    sans-serif;
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px 24px;
}

.phone {
  position: relative;
  padding: 11px;
  border-radius: 58px;
  background: #0a0a0f;
  box-shadow:
    0 0 0 2px #4b5266,
    0 24px 60px rgb(30 27 75 / 35%);

  @media (min-width: 860px) and (min-height: 890px) {
    position: sticky;
    top: 16px;
  }

  iframe {
    display: block;
    width: 390px;
    height: 844px;
    border: 0;
    border-radius: 47px;
    background: #1e1b4b;
  }

  &::before,
  &::after {
    content: '';
    position: absolute;
    left: 50%;
    translate: -50%;
    border-radius: 16px;
    pointer-events: none;
  }

  /* The camera cutout. */
  &::before {
    top: 21px;
    width: 112px;
    height: 30px;
    background: #0a0a0f;
  }

  /* The home indicator. */
  &::after {
    bottom: 19px;
    width: 134px;
    height: 5px;
    background: #94a3b8;
  }
}

.desk {
  display: grid;
  flex: 1 1 340px;
  gap: 12px;
  max-width: 920px;

  header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    padding: 16px 20px;
    border-radius: 16px;
    background:
      radial-gradient(
        circle at 0 120%,
        rgb(124 58 237 / 25%) 130px,
        transparent 131px
      ),
      radial-gradient(
        circle at 58% -40%,
        rgb(6 182 212 / 12%) 100px,
        transparent 101px
      ),
      #1e1b4b;
    color: #fff;

    h1 {
      font-size: 22px;
      font-weight: 800;
    }

    p,
    .field {
      color: #cbd5e1;
    }

    .field {
      flex: 0 1 260px;
    }
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(340px, 1fr));
  gap: 12px;
}

.column,
.panel,
fieldset {
  display: flex;
  flex-direction: column;
  min-width: 0;
}

.column {
  gap: 12px;
}

.panel {
  gap: 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 2px 8px rgb(49 46 129 / 8%);

  h2 {
    color: var(--muted);
    font-size: 12px;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }

  h3 {
    display: flex;
    justify-content: space-between;
    font-size: 15px;
    font-weight: 600;
  }

  ul {
    padding: 0;
    font-variant-numeric: tabular-nums;
  }

  li {
    display: flex;
    align-items: center;
    gap: 6px;
    padding: 6px 0;
  }

  li + li {
    border-top: 1px solid var(--tint);
  }

  li > :first-child {
    flex: 1;
  }
}
