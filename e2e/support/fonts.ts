/**
 * Runs in the page. Maps the first name in React Native Web's font stack that Linux can match to
 * Inter, whose shapes and widths are close to the iOS system font. Without Inter, it has no effect.
 */
export function registerSystemFont() {
  const faceNames = {
    400: 'Regular',
    500: 'Medium',
    600: 'Semi Bold',
    700: 'Bold',
    800: 'Extra Bold',
    900: 'Black',
  };
  for (const [weight, name] of Object.entries(faceNames)) {
    document.fonts.add(
      new FontFace('Segoe UI', `local("Inter ${name}")`, { weight }),
    );
  }
}
