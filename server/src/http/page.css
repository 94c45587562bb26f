/* The values are those of mobile/constants/theme.js. */
:root {
  --background: #0a0a0a;
  --background-top: #083028;
  --primary: #50c878;
  --secondary-text: #b0b0b0;
  --coral: #ff7f50;
  --card: #ffffff0a;
  --input: #ffffff14;
  --border: 1px solid #ffffff1a;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background) linear-gradient(var(--background-top), var(--background)) top / 100%
    420px no-repeat;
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
  display: flex;
  align-items: center;
  gap: 8px;
  padding-bottom: 0;
  color: var(--primary);
  font-size: 20px;
  font-weight: 700;
}

h1 {
  font-size: 24px;
  line-height: 1.4;
}

h2 {
  margin: 32px 0 12px;
  font-size: 20px;
  line-height: 1.45;
}

h3 {
  font-size: 16px;
}

a {
  color: var(--primary);
}

img {
  display: block;
  width: 100%;
  height: auto;
  border-radius: 12px;
  object-fit: cover;
}

header img {
  width: 32px;
  border-radius: 0;
}

.secondary {
  color: var(--secondary-text);
}

.button {
  display: block;
  width: 100%;
  padding: 12px 24px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: #000;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button.outlined {
  padding-inline: 8px;
  border: var(--border);
  background: var(--input);
  color: inherit;
}
