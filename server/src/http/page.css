* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: #0a0a0a linear-gradient(#083028, #0a0a0a 420px) no-repeat;
  color: #fff;
  font:
    16px/1.7 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
main {
  max-width: 640px;
  margin: 0 auto;
  padding: 16px;
}

header {
  color: #50c878;
  font-size: 20px;
  font-weight: 700;
}

h1 {
  font-size: 24px;
  line-height: 1.4;
}

a {
  color: #50c878;
}

.button {
  display: block;
  width: 100%;
  padding: 12px 24px;
  border: 0;
  border-radius: 12px;
  background: #50c878;
  color: #000;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
