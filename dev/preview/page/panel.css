body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  background: #d9d8dd;
  color: #00152e;
  font:
    500 14px/20px Roboto,
    'Noto Sans KR',
    sans-serif;
}

iframe {
  width: 390px;
  height: min(844px, 96dvh);
  border: 0;
  border-radius: 32px;
  background: #122a47;
}

aside {
  box-sizing: border-box;
  width: 420px;
  max-height: 96dvh;
  margin: 0;
  border: 0;
  background: inherit;
  color: inherit;
}

h2 {
  margin: 20px 0 8px;
  font-size: 16px;
}

#accounts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

#accounts button {
  display: flex;
  flex-direction: column;
}

button {
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: white;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

small {
  display: block;
  color: #44474d;
  word-break: keep-all;
}

#codes {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 20px;
  min-height: 40px;
  margin: 0;
  padding: 0;
  list-style: none;
}

#codes:empty::after {
  content: 'None yet.';
}

/* A narrow window has room only for the phone, so there the panel opens over it. */
@media (width < 880px) {
  body {
    flex-direction: column-reverse;
    gap: 0;
  }

  iframe {
    flex: 1;
    width: 100%;
    min-height: 0;
    border-radius: 0;
  }

  #toggle {
    width: 100%;
    height: 44px;
    background: none;
    text-align: center;
  }

  aside {
    top: 44px;
    width: 100%;
    height: auto;
    padding: 0 16px 16px;
  }
}

@media (width >= 880px) {
  #toggle {
    display: none;
  }

  aside {
    position: static;
    display: block;
  }
}
