/** The app's colours. */
export const COLORS = {
  background: '#161826',
  card: '#232532',
  outline: '#3f424d',
  accent: '#9184d9',
  onAccent: '#12131f',
  accentSurface: '#2b2741',
  accentText: '#d2cefd',
  text: '#e9e9ed',
  textSecondary: '#9fa3b6',
} as const;

export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64" viewBox="0 0 64 64"
  fill="none" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true">
  <path stroke="${COLORS.accent}" stroke-width="3" fill="${COLORS.accentSurface}" d="
    M57 32L61.36 34.89L61.04 37.19L56.06 38.79L55.1 41.57L58.02 45.91L56.85 47.9L51.63
    47.48L49.68 49.68L50.71 54.8L48.87 56.2L44.22 53.81L41.57 55.1L40.56 60.23L38.32
    60.81L34.94 56.83L32 57L29.11 61.36L26.81 61.04L25.21 56.06L22.43 55.1L18.09 58.02
    L16.1 56.85L16.52 51.63L14.32 49.68L9.2 50.71L7.8 48.87L10.19 44.22L8.9 41.57L3.77
    40.56L3.19 38.32L7.17 34.94L7 32L2.64 29.11L2.96 26.81L7.94 25.21L8.9 22.43L5.98
    18.09L7.15 16.1L12.37 16.52L14.32 14.32L13.29 9.2L15.13 7.8L19.78 10.19L22.43 8.9
    L23.44 3.77L25.68 3.19L29.06 7.17L32 7L34.89 2.64L37.19 2.96L38.79 7.94L41.57 8.9
    L45.91 5.98L47.9 7.15L47.48 12.37L49.68 14.32L54.8 13.29L56.2 15.13L53.81 19.78L55.1
    22.43L60.23 23.44L60.81 25.68L56.83 29.06Z"/>
  <path stroke="${COLORS.accentText}" stroke-width="3.6" d="M15 33h9l4-11 7 21 4-10h10"/>
</svg>`;
