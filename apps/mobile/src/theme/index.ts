export * from './fonts';
export * from './ThemeProvider';
