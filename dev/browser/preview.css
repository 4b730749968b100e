@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #1a1a1a;
  color-scheme: dark;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}

/* Parts that a phone's operating system would draw. */
.stand-in {
  padding: 16px;
  border: 0;
  border-radius: 14px;
  background: #f2f2f7;
  color: #111111;
  color-scheme: light;
  font:
    15px Inter-Regular,
    sans-serif;
  text-align: center;
}
.stand-in button,
.stand-in input {
  min-height: 44px;
  margin: 4px;
  padding: 0 12px;
  font: inherit;
}
.stand-in-alert {
  position: fixed;
  top: 8px;
  left: 50%;
  z-index: 10000;
  width: min(90vw, 360px);
  transform: translateX(-50%);
  white-space: pre-line;
  cursor: pointer;
}
.stand-in-page {
  flex: 1;
  border: 0;
  background: #ffffff;
}
