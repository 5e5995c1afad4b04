body {
  margin: 0;
}

#root {
  display: flex;
}

iframe {
  flex: none;
  width: min(390px, 100vw);
  height: 100vh;
  border: 0;
}
