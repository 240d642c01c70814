// The one source of the logo: the app, the PDF and the generated icons all draw these paths.

export const LOGO_VIEW_BOX = '0 0 48 48';

export const LOGO_PATHS = {
  /** Stroked, 3 wide. */
  dish: 'M7 15A17.5 17.5 0 0 0 29 37ZM18 26L25 19M11.5 33.5L6.5 44H22.5L19.5 37.5',
  /** Stroked, 2 wide. */
  arc: 'M16 5.5C30 5.5 42.5 18 42.5 32',
  /** Filled. */
  slots:
    'M13.2 5.5a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0-5.6 0M30.3 13.5a4.2 4.2 0 1 0 8.4 0a4.2 4.2 0 1 0-8.4 0' +
    'M39.7 32a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0-5.6 0',
};
