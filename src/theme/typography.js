const HEADING = 'Sora-ExtraBold';
const REGULAR = 'DMSans-Regular';
const BOLD = 'DMSans-Bold';
// The variant without ligatures: '->' in a password must stay two characters.
const MONO = 'JetBrainsMonoNL-Medium';

export const TYPOGRAPHY = {
  display: { fontFamily: HEADING, fontSize: 34, lineHeight: 42, letterSpacing: -1 },
  title: { fontFamily: HEADING, fontSize: 28, lineHeight: 36, letterSpacing: -0.8 },
  heading: { fontFamily: HEADING, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  subheading: { fontFamily: HEADING, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: BOLD, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: REGULAR, fontSize: 13, lineHeight: 19 },
  smallStrong: { fontFamily: BOLD, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: BOLD,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: MONO, fontSize: 15, lineHeight: 22 },
  monoSmall: { fontFamily: MONO, fontSize: 12, lineHeight: 18 },
  monoLarge: { fontFamily: MONO, fontSize: 22, lineHeight: 30 },
};

// Large styles scale less, as system headings do, so that a single word still fits on a line.
export const MAX_FONT_SCALES = {
  display: 1.2,
  title: 1.2,
  heading: 1.5,
  subheading: 1.7,
  monoLarge: 1.5,
};
