/* Every colour, space and shape of the console. They match the phone app's theme. */
:root {
  color-scheme: light dark;

  --accent: light-dark(#cc2b44, #ff8595);
  --accent-bright: #e94057;
  --on-accent: light-dark(#ffffff, #1a1a1a);
  --violet: light-dark(#8a2387, #d99ad7);
  --blush: light-dark(#fff0f3, #3d2429);
  --blush-border: light-dark(#ffd6de, #63333c);
  --lavender: light-dark(#f3f0ff, #26223a);

  --page: light-dark(#ffffff, #1a1a1a);
  --surface: light-dark(#ffffff, #232323);
  --panel: light-dark(#fafafa, #202020);
  --fill: light-dark(#f5f5f5, #2c2c2c);
  --hairline: light-dark(#ececec, #363636);
  --input-border: light-dark(#949494, #7a7a7a);
  --text: light-dark(#111111, #f5f5f5);
  --text-secondary: light-dark(#666666, #a0a0a0);
  --scrim: rgb(0 0 0 / 40%);

  --error: light-dark(#c81e1e, #fca5a5);
  --error-fill: light-dark(#fef2f2, #451d1d);
  --warning: light-dark(#a14a08, #fcd34d);
  --warning-fill: light-dark(#fef3c7, #3f3010);
  --success: light-dark(#15713a, #86efac);
  --success-fill: light-dark(#e8f7ee, #173524);

  --xs: 4px;
  --s: 8px;
  --m: 16px;
  --l: 24px;
  --xl: 32px;
  --xxl: 40px;

  --radius-small: 12px;
  --radius: 16px;
  --radius-card: 20px;
  --radius-pill: 999px;
  --target: 44px;
  --line: 1px solid var(--hairline);
  --shadow: 0 2px 12px rgb(0 0 0 / 4%);
  --shadow-raised: 0 12px 40px rgb(0 0 0 / 18%);

  --font:
    'Avenir Next', 'Hiragino Sans', 'Noto Sans JP', 'Noto Sans CJK JP',
    'Yu Gothic UI', system-ui, sans-serif;
  --size-title: 1.75rem;
  --size-heading: 1.125rem;
  --size-large: 1rem;
  --size-body: 0.875rem;
  --size-caption: 0.75rem;
}
