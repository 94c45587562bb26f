html {
  color-scheme: dark;
}

/* A phone's scroll bars take no width, and its text inputs have no focus ring. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

.wide-layout {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
}
.wide-layout > * {
  height: min(844px, 100vh - 48px);
}
.wide-layout iframe {
  width: 390px;
  border: 8px solid color-mix(in srgb, CanvasText 15%, Canvas);
  border-radius: 28px;
}

.drawer {
  position: fixed;
  top: 15vh;
  right: 0;
  z-index: 10000;
}
.drawer > summary {
  position: absolute;
  top: 20vh;
  right: 100%;
  width: 10px;
  height: 56px;
  border-radius: 8px 0 0 8px;
  background: GrayText;
  list-style: none;
  cursor: pointer;
}
.drawer .panel {
  height: 70vh;
}

.panel {
  box-sizing: border-box;
  width: min(340px, 88vw);
  padding: 0 16px 16px;
  overflow-y: auto;
  background: Canvas;
  font:
    14px/1.5 system-ui,
    sans-serif;
}
.panel h2 {
  margin: 24px 0 8px;
  font-size: 16px;
}
.panel :is(p, small) {
  display: block;
  margin: 0;
  opacity: 0.7;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.panel :is(button, details) {
  padding: 10px 12px;
  border: none;
  border-radius: 12px;
  background: color-mix(in srgb, CanvasText 8%, Canvas);
  font: inherit;
  text-align: left;
}
.panel :is(button, summary) {
  cursor: pointer;
}

.logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.mails {
  display: flex;
  flex-direction: column-reverse;
  gap: 8px;
}

/* Yoga lets a text in a row shrink below its longest word. Every Text has a `dir` attribute. */
[dir] {
  min-width: 0;
}
