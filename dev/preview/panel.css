body {
  margin: 0;
  background: #dcdfe8;
  color: #111827;
  font:
    14px/20px Outfit-Regular,
    sans-serif;
}
#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 16px;
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 24px;
  background: white;
  box-shadow: 0 8px 32px #0003;
}
aside {
  width: 280px;
  padding: 4px 20px 20px;
  border-radius: 16px;
  background: white;
}
h2 {
  margin: 16px 0 4px;
  font: 16px Outfit-Bold;
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
}
label {
  display: block;
}
code {
  user-select: all;
  font: 15px Outfit-SemiBold;
  color: #1600ff;
}
.sign-in-code {
  display: block;
  font-size: 28px;
  letter-spacing: 4px;
}

@media (max-width: 500px) {
  #root {
    padding: 0;
  }
  iframe {
    width: 100vw;
    height: 100vh;
    border-radius: 0;
  }
}
