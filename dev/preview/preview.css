@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../src/assets/fonts/Inter-ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}
/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

.workbench {
  display: flex;
  gap: 32px;
  align-items: center;
  justify-content: center;
  background: #dadde6;
  font: 14px Inter-Regular;
}
.workbench iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #05060a;
  border-radius: 36px;
}
.workbench aside {
  width: 340px;
  max-height: 96vh;
  overflow: auto;
}

.state-list {
  columns: 240px;
  margin: 0;
  padding: 24px 40px;
  overflow: auto;
  font: 14px/24px Inter-Regular;
}

/* React Native's views do not shrink unless asked to. */
svg {
  flex-shrink: 0;
}

/* react-native-web ignores thumbColor while a switch is on, and focuses a modal's backdrop. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background: #fff !important;
}
[aria-hidden]:focus {
  outline: none;
}
