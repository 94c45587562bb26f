.shared > h1,
.shared > p {
  margin: 0 0 8px;
}

.unavailable {
  padding: 64px 0 32px;
  text-align: center;
}

.cover img {
  margin-bottom: 8px;
  border-radius: 16px;
  aspect-ratio: 16 / 9;
}

.shared .kicker {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 0;
  color: var(--primary);
  font-size: 14px;
  font-weight: 600;
}

.kicker a {
  padding: 10px 0 10px 16px;
  color: var(--secondary-text);
  font-weight: 400;
}

.rating {
  color: var(--coral);
  font-weight: 600;
}

.time {
  font-weight: 600;
}

.open-app {
  position: sticky;
  bottom: 0;
  padding: 16px 0 max(16px, env(safe-area-inset-bottom));
}

.shared:has(.prose) + .open-app {
  margin-inline: -16px;
  padding-inline: 16px;
  background: linear-gradient(transparent, var(--background) 16px);
}

.notice {
  margin: 0 0 8px;
  padding: 12px;
  border-radius: 12px;
  background: #3a2c15;
  font-size: 14px;
}

.introduction {
  margin: 16px 0;
  padding: 16px;
  border: var(--border);
  border-radius: 16px;
  background: var(--card);
  text-align: center;
}

.introduction p {
  margin: 0;
  font-size: 14px;
}

.stores {
  display: flex;
  gap: 8px;
}

.stores .button {
  margin-top: 12px;
}

.prose {
  line-height: 1.75;
}

.prose ol,
.prose ul {
  padding-left: 24px;
}

.prose li p {
  margin: 8px 0;
}

.prose li::marker {
  color: var(--primary);
}

.prose blockquote {
  margin: 16px 0;
  padding-left: 16px;
  border-left: 3px solid var(--primary);
  color: var(--secondary-text);
}

.prose figure {
  margin: 16px 0;
}

.prose figcaption {
  margin-top: 8px;
  color: var(--secondary-text);
  font-size: 12px;
  text-align: center;
}

.prose hr {
  margin: 24px 0;
  border: 0;
  border-top: var(--border);
}

.prose pre {
  padding: 12px;
  border-radius: 12px;
  background: var(--input);
  white-space: pre-wrap;
}

.prose table {
  display: block;
  overflow-x: auto;
  border-collapse: collapse;
  font-size: 14px;
}

.prose th,
.prose td {
  width: 1%;
  min-width: 96px;
  padding: 8px 12px;
  border: var(--border);
  text-align: left;
  vertical-align: top;
}

.prose th,
.prose code {
  background: var(--input);
}

.card {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 16px 0;
  padding: 8px 12px;
  border: var(--border);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
}

.card img {
  flex: none;
  width: 56px;
  height: 56px;
  margin-left: -4px;
  border-radius: 8px;
}

.card small {
  display: block;
  color: var(--primary);
  font-size: 12px;
  font-weight: 400;
}
