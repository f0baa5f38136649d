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
  width: 360px;
  max-height: 96dvh;
  overflow: auto;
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

button {
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: white;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

small {
  display: block;
  color: #44474d;
}

#codes {
  margin: 0;
  padding: 0;
  list-style: none;
}

#codes:empty::after {
  content: 'None yet.';
}

@media (width < 820px) {
  iframe {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }

  aside {
    display: none;
  }
}
