h1 {
  margin-bottom: 0;
}

ul,
ol {
  padding-left: 24px;
}

li {
  margin: 8px 0;
}

.version {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: 0;
  font-size: 14px;
}

nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
  margin-top: 32px;
  padding-top: 12px;
  border-top: var(--border);
  font-size: 14px;
}

nav a,
.version a {
  padding: 10px 0;
}
