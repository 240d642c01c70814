// The one source of the logo: the app, the PDF and the generated icons all draw these paths.

export const LOGO_VIEW_BOX = '0 0 48 48';

export const LOGO_PATHS = {
  /** Stroked, 3 wide. */
  dish: 'M8.5 17.5A15.5 15.5 0 0 0 30.5 39.5ZM19.5 28.5L25.5 22.5M11.5 37.5L7 44H17.5L16.2 40.6',
  /** Stroked, 2 wide. */
  arc: 'M16 5.5C30 5.5 42.5 18 42.5 32',
  /** Filled. */
  slots:
    'M13.2 5.5a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0-5.6 0M30.3 13.5a4.2 4.2 0 1 0 8.4 0a4.2 4.2 0 1 0-8.4 0' +
    'M39.7 32a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0-5.6 0',
};
